import {screen} from '@testing-library/react-native';

import {
  buildProjectFields,
  buildStepFields,
} from '../../../../dev/testing/exampleData';
import {
  pressButton,
  PROJECT_ID,
  readStoredState,
  renderDiary,
  waitForQueuedWrites,
} from '../../../../dev/testing/renderDiary';
import {getCounterName} from '../../../lib/store/rowCounterSelectors';

const REJECTED_STEP = {
  id: 'write-1',
  kind: 'createStep',
  projectId: PROJECT_ID,
  stepId: 'step-1',
  fields: buildStepFields({note: 'Turned the heel', rowsAdded: 12}),
  createdAt: '2024-01-04T10:00:00Z',
  errorCode: 'invalid_request',
};

const renderRejectedWrite = (write = REJECTED_STEP) =>
  renderDiary('RejectedWrites', {queue: {rejected: [write]}});

const saveAgain = async () => {
  await pressButton('Open and fix');
  await pressButton('Save');
};

test('the notice on Works opens the rejected writes', async () => {
  await renderDiary('Tabs', {queue: {rejected: [REJECTED_STEP]}});

  await pressButton(/1 change couldn't sync/);

  expect(screen.getByText('Turned the heel')).toBeOnTheScreen();
});

test('saving a rejected step queues its content again', async () => {
  const {platform} = await renderRejectedWrite();

  await saveAgain();

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {kind: 'createStep', fields: REJECTED_STEP.fields},
  ]);
});

test('saving a rejected step removes it from the list', async () => {
  await renderRejectedWrite();

  await saveAgain();

  expect(await screen.findByText('All sorted')).toBeOnTheScreen();
});

test('a rejected step of a project that is now finished is saved without its percent', async () => {
  const fields = {...REJECTED_STEP.fields, progressAfter: 60};
  const {platform} = await renderDiary('RejectedWrites', {
    project: {status: 'finished', progressPercent: 100},
    queue: {rejected: [{...REJECTED_STEP, fields}]},
  });

  await saveAgain();

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {fields: {note: 'Turned the heel', progressAfter: null}},
  ]);
});

test('saving a rejected step leaves the row counter unchanged', async () => {
  const days = [{date: REJECTED_STEP.fields.date, rowCount: 5}];
  const {platform} = await renderDiary('RejectedWrites', {
    queue: {rejected: [REJECTED_STEP]},
    countedDays: days,
  });

  await saveAgain();

  await waitForQueuedWrites(platform);
  const {storedValues} = await readStoredState(platform);
  expect(storedValues[getCounterName(PROJECT_ID)]).toMatchObject({days});
});

test('a step of a deleted project can be added to another project', async () => {
  const {platform} = await renderRejectedWrite({
    ...REJECTED_STEP,
    projectId: 'deleted-project',
  });

  await pressButton('Open and fix');
  await pressButton(/Cable Hat/);
  await pressButton('Save');

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {kind: 'createStep', projectId: PROJECT_ID},
  ]);
});

test('a rejected project is saved under the id that its steps refer to', async () => {
  const creation = {
    kind: 'createProject',
    projectId: 'rejected-project',
    fields: buildProjectFields({title: 'Train Socks'}),
  };
  const {id, createdAt, errorCode} = REJECTED_STEP;
  const {platform} = await renderRejectedWrite({
    ...creation,
    id,
    createdAt,
    errorCode,
  });

  await saveAgain();

  expect(await waitForQueuedWrites(platform)).toMatchObject([creation]);
});

test('a rejected write is discarded after a confirmation', async () => {
  await renderRejectedWrite();

  await pressButton('Discard');
  await pressButton('Discard for good');

  expect(await screen.findByText('All sorted')).toBeOnTheScreen();
});
