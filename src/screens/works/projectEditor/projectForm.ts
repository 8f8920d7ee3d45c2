import type {TFunction} from 'i18next';
import pick from 'lodash/pick';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {limits} from '../../../lib/api/generatedLimits';
import {getToday} from '../../../lib/domain/dates';
import {
  type Needle,
  type Project,
  PROJECT_STATUSES,
  type Yarn,
} from '../../../lib/domain/diary';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '../../../lib/domain/fieldSchemas';
import type {ProjectFields} from '../../../lib/domain/writes';

export const PROJECT_LIMITS = limits.ProjectCreateRequest;

// By default zod skips an object's refinements once a field has failed.
const runAlways = () => true;

export const createProjectSchema = (t: TFunction) =>
  z
    .object({
      title: createTextSchema(t, PROJECT_LIMITS.title).min(
        1,
        t('works.editor.titleRequired'),
      ),
      status: z.enum(PROJECT_STATUSES),
      startDate: z.string().nullable(),
      endDate: z.string().nullable(),
      patternName: createOptionalTextSchema(t, PROJECT_LIMITS.patternName),
      patternDesigner: createOptionalTextSchema(
        t,
        PROJECT_LIMITS.patternDesigner,
      ),
      patternSource: createOptionalTextSchema(t, PROJECT_LIMITS.patternSource),
      patternPhotoId: z.string().nullable(),
      garmentSize: createOptionalTextSchema(t, PROJECT_LIMITS.garmentSize),
      gauge: createOptionalTextSchema(t, PROJECT_LIMITS.gauge),
      yarns: z.custom<Yarn[]>(),
      needles: z.custom<Needle[]>(),
      progressMode: z.enum(['percent', 'rows']),
      progressPercent: createIntegerSchema(
        t,
        PROJECT_LIMITS.progressPercent,
      ).transform(percent => percent ?? 0),
      rowsDone: createIntegerSchema(t, PROJECT_LIMITS.rowsDone).transform(
        rowCount => rowCount ?? 0,
      ),
      rowsTotal: createIntegerSchema(t, PROJECT_LIMITS.rowsTotal),
      visibility: z.enum(['private', 'public']),
      notes: createOptionalTextSchema(t, PROJECT_LIMITS.notes),
    })
    .refine(
      ({progressMode, rowsTotal}) =>
        progressMode === 'percent' || rowsTotal !== null,
      {
        path: ['rowsTotal'],
        message: t('errors.invalid_rows_total'),
        when: runAlways,
      },
    )
    .refine(
      ({startDate, endDate}) => !startDate || !endDate || startDate <= endDate,
      {
        path: ['endDate'],
        message: t('errors.invalid_end_date'),
        when: runAlways,
      },
    );

type ProjectSchema = ReturnType<typeof createProjectSchema>;
type ProjectFormValues = z.input<ProjectSchema>;
export type ProjectFormOutput = z.output<ProjectSchema>;

export interface ProjectSectionProps {
  form: UseFormReturn<ProjectFormValues, unknown, ProjectFormOutput>;
}

export const getNewProjectFields = (): ProjectFields => ({
  title: '',
  status: 'in_progress',
  startDate: getToday(),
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
});

/** The fields that "Knit again" copies. Skeins used and dye lots belong to the earlier project. */
export const getTemplateFields = (
  template: Project,
): Partial<ProjectFields> => ({
  ...pick(template, [
    'title',
    'patternName',
    'patternDesigner',
    'patternSource',
    'garmentSize',
    'gauge',
    'needles',
    'progressMode',
    'rowsTotal',
  ]),
  yarns: template.yarns.map(yarn => ({...yarn, skeins: null, dyeLot: null})),
});

export const toProjectFormValues = (
  fields: ProjectFields,
): ProjectFormValues => ({
  ...pick(fields, [
    'title',
    'status',
    'startDate',
    'endDate',
    'patternPhotoId',
    'yarns',
    'needles',
    'progressMode',
    'visibility',
  ]),
  patternName: fields.patternName ?? '',
  patternDesigner: fields.patternDesigner ?? '',
  patternSource: fields.patternSource ?? '',
  garmentSize: fields.garmentSize ?? '',
  gauge: fields.gauge ?? '',
  progressPercent: String(fields.progressPercent),
  rowsDone: String(fields.rowsDone || ''),
  rowsTotal: String(fields.rowsTotal ?? ''),
  notes: fields.notes ?? '',
});
