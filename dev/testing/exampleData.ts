// Builders of API records. Every field that a test does not name has a neutral default.
import {v4 as createUuid} from 'uuid';

import type {
  CurrentUser,
  ProjectCard,
  UserSummary,
} from '../../src/lib/api/generated';
import type {Project, Step, Yarn} from '../../src/lib/domain/diary';
import type {ProjectFields, StepFields} from '../../src/lib/domain/writes';

const CREATION_TIME = '2026-03-02T10:00:00Z';

export const buildPage = <Item>(
  items: Item[],
  nextCursor: string | null = null,
) => ({items, nextCursor});

export const buildUserSummary = (
  fields: Partial<UserSummary> = {},
): UserSummary => ({
  id: createUuid(),
  nickname: 'northloop',
  avatarPhotoId: null,
  ...fields,
});

export const buildUser = (fields: Partial<CurrentUser> = {}): CurrentUser => ({
  ...buildUserSummary({id: 'current-user', nickname: 'wrenwool'}),
  email: 'wren@example.com',
  role: 'knitter',
  notifyReports: true,
  locale: 'en',
  timeZone: 'UTC',
  createdAt: CREATION_TIME,
  ...fields,
});

export const buildYarn = (fields: Partial<Yarn> = {}): Yarn => ({
  brand: 'Harbour Mill',
  line: null,
  colorName: null,
  colorHex: null,
  colorFamily: 'blue',
  weight: 'worsted',
  skeins: null,
  dyeLot: null,
  ...fields,
});

export const buildProjectFields = (
  fields: Partial<ProjectFields> = {},
): ProjectFields => ({
  title: 'Cable Hat',
  status: 'in_progress',
  startDate: null,
  endDate: null,
  coverPhotoId: null,
  patternName: null,
  patternDesigner: null,
  patternSource: null,
  patternPhotoId: null,
  garmentSize: null,
  gauge: null,
  yarns: [],
  needles: [],
  progressMode: 'percent',
  progressPercent: 0,
  rowsDone: 0,
  rowsTotal: null,
  visibility: 'private',
  notes: null,
  ...fields,
});

const buildProjectSummary = (owner: UserSummary) => ({
  id: createUuid(),
  owner,
  title: 'Cable Hat',
  status: 'in_progress' as const,
  progressPercent: 0,
  patternName: null,
  patternDesigner: null,
  yarns: [],
  likeCount: 0,
  isLiked: false,
  lastStepAt: CREATION_TIME,
});

/** Another knitter's project in a community list. */
export const buildProjectCard = (
  fields: Partial<ProjectCard> = {},
): ProjectCard => ({
  ...buildProjectSummary(buildUserSummary()),
  photoIds: [],
  latestNote: null,
  ...fields,
});

/** A project of `buildUser()`, unless `fields` has an `owner`. */
export const buildProject = (fields: Partial<Project> = {}): Project => {
  const owner =
    fields.owner ??
    buildUserSummary({id: 'current-user', nickname: 'wrenwool'});
  return {
    ...buildProjectFields(),
    ...buildProjectSummary(owner),
    ownerId: owner.id,
    newestPhotoId: null,
    restartCount: 0,
    stepCount: 0,
    hidden: false,
    hiddenReasons: [],
    revision: 1,
    createdAt: CREATION_TIME,
    updatedAt: CREATION_TIME,
    ...fields,
  };
};

export const buildStep = (
  project: Pick<Project, 'id'>,
  fields: Partial<Step> = {},
): Step => ({
  id: createUuid(),
  projectId: project.id,
  date: '2026-03-02',
  note: null,
  rowsAdded: null,
  progressAfter: null,
  photoIds: [],
  restartCount: 0,
  createdAt: CREATION_TIME,
  ...fields,
});

export const buildStepFields = (
  fields: Partial<StepFields> = {},
): StepFields => ({
  date: '2026-03-02',
  note: null,
  rowsAdded: null,
  progressAfter: null,
  confirmLowerProgress: false,
  photoIds: [],
  ...fields,
});
