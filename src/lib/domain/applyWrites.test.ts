import {
  buildProject,
  buildStep,
  buildStepFields,
  buildUser,
} from '../../../dev/testing/exampleData';
import {applyWrites} from './applyWrites';
import {getCoverPhotoId} from './diary';

const PROJECT = buildProject({stepCount: 1, newestPhotoId: 'first-photo'});
const STEP = buildStep(PROJECT, {
  date: '2027-01-05',
  photoIds: ['first-photo'],
});
const ENTRY = {project: PROJECT, steps: [STEP], stepsRevision: 1};

const applyWrite = (write, entry = ENTRY) => {
  const pendingWrite = {
    projectId: PROJECT.id,
    createdAt: '2027-01-09T10:00:00Z',
    ...write,
  };
  return applyWrites({[PROJECT.id]: entry}, [pendingWrite], buildUser())[
    PROJECT.id
  ];
};

const buildStepCreation = fields => ({
  kind: 'createStep',
  stepId: 'new-step',
  fields: buildStepFields(fields),
});

test('a back-dated step sorts below later dates', () => {
  const {steps} = applyWrite(buildStepCreation({date: '2027-01-01'}));

  expect(steps.map(({id}) => id)).toEqual([STEP.id, 'new-step']);
});

test('a new step sorts above an earlier step of the same date', () => {
  const {steps} = applyWrite(buildStepCreation({date: STEP.date}));

  expect(steps.map(({id}) => id)).toEqual(['new-step', STEP.id]);
});

test("the newest step's first photo becomes the cover", () => {
  const {project} = applyWrite(
    buildStepCreation({
      date: '2027-01-09',
      photoIds: ['new-photo', 'other-photo'],
    }),
  );

  expect(getCoverPhotoId(project)).toBe('new-photo');
});

test('the cover stays when its step is not cached yet', () => {
  const {project} = applyWrite(buildStepCreation(), {...ENTRY, steps: []});

  expect(getCoverPhotoId(project)).toBe('first-photo');
});

test('deleting a step clears a chosen cover that was its photo', () => {
  const entry = {...ENTRY, project: {...PROJECT, coverPhotoId: 'first-photo'}};

  const {project} = applyWrite({kind: 'deleteStep', stepId: STEP.id}, entry);

  expect(getCoverPhotoId(project)).toBeNull();
});

test("a write to another project keeps an entry's identity", () => {
  expect(applyWrite({kind: 'deleteProject', projectId: 'other-project'})).toBe(
    ENTRY,
  );
});
