/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import {screen, waitFor} from '@testing-library/react-native';
import range from 'lodash/range';

import {
  fillField,
  pickDate,
  pressButton,
  PROJECT_ID,
  readStoredState,
  renderDiary,
  waitForQueuedWrites,
} from '../../../../dev/testing/renderDiary';

const ROWS_PROJECT = {progressMode: 'rows', rowsTotal: 200};
const STEP_ID = 'step-1';
const FAILED_PHOTO_QUEUE = {
  failedPhotos: [{photoId: 'failed', projectId: PROJECT_ID, stepId: STEP_ID}],
};

const renderSavedStep = (fields, queue) =>
  renderDiary('StepEditor', {
    steps: [{id: STEP_ID, ...fields}],
    queue,
    params: {projectId: PROJECT_ID, stepId: STEP_ID},
  });

const saveAndGetFields = async platform => {
  await pressButton('Save');
  return (await waitForQueuedWrites(platform)).at(-1).fields;
};

test.each([
  ['Note', 'Add a photo, a note or some progress first.', '  '],
  ['Note', 'Keep this to 1,000 characters or fewer.', 'a'.repeat(1001)],
  ['Rows knitted', 'Enter a whole number from 0 to 10,000.', '10001'],
  ['Percent done', 'Enter a whole number from 0 to 100.', '101'],
])('an invalid %s shows "%s"', async (label, message, text) => {
  await renderDiary('StepEditor');

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('rows beyond the limit of the project show that limit', async () => {
  await renderDiary('StepEditor', {project: {rowsDone: 999_999}});

  await fillField('Rows knitted', '2');
  await pressButton('Save');

  expect(
    await screen.findByText('A project can have up to 1,000,000 rows.'),
  ).toBeOnTheScreen();
});

test('rows preview the new percent', async () => {
  await renderDiary('StepEditor', {project: ROWS_PROJECT});

  await fillField('Rows knitted', '50');

  expect(screen.getByText('0% to 25%')).toBeOnTheScreen();
});

test('the previewed percent is not sent', async () => {
  const {platform} = await renderDiary('StepEditor', {project: ROWS_PROJECT});

  await fillField('Rows knitted', '50');

  expect((await saveAndGetFields(platform)).progressAfter).toBeNull();
});

test('"Keep following my rows" withdraws a percent that was set', async () => {
  const {platform} = await renderDiary('StepEditor', {project: ROWS_PROJECT});
  await fillField('Rows knitted', '50');
  await fillField('Percent done', '60');

  await pressButton('Keep following my rows');

  expect((await saveAndGetFields(platform)).progressAfter).toBeNull();
});

test('a lower percent is not saved before the confirmation', async () => {
  const {platform} = await renderDiary('StepEditor', {
    project: {progressPercent: 60},
  });

  await fillField('Percent done', '40');
  await pressButton('Save');

  expect(await screen.findByText('Lower the progress?')).toBeOnTheScreen();
  expect((await readStoredState(platform)).queue.pending).toEqual([]);
});

test('a confirmed percent of 0 is sent with confirmLowerProgress', async () => {
  const {platform} = await renderDiary('StepEditor', {
    project: {progressPercent: 60},
  });
  await fillField('Percent done', '0');
  await pressButton('Save');

  await pressButton('Go back to 0%');

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {fields: {progressAfter: 0, confirmLowerProgress: true}},
  ]);
});

test('a date that is picked in Seoul is sent unchanged', async () => {
  setTimeZone('Asia/Seoul');
  const {platform} = await renderDiary('StepEditor');
  await fillField('Note', 'Cast on');

  await pickDate('Date', '2024-01-04');

  expect((await saveAndGetFields(platform)).date).toBe('2024-01-04');
});

test('a step of 4 January keeps its date when it is saved in Los Angeles', async () => {
  setTimeZone('America/Los_Angeles');
  const {platform} = await renderSavedStep({date: '2024-01-04'});

  await fillField('Note', 'Cast on');

  expect(screen.getByText('4 Jan 2024')).toBeOnTheScreen();
  expect(await saveAndGetFields(platform)).toEqual({note: 'Cast on'});
});

test('a picked photo is resized to 2,048 pixels at quality 0.8', async () => {
  const {platform} = await renderDiary('StepEditor');
  const resizeToJpeg = jest.spyOn(platform.imageResizer, 'resizeToJpeg');

  await pressButton('Camera');
  await screen.findByLabelText('Remove photo 1');
  await saveAndGetFields(platform);

  expect(resizeToJpeg).toHaveBeenCalledWith(expect.any(String), {
    maxSidePixels: 2048,
    quality: 0.8,
  });
});

test('a selection of seven photos adds six', async () => {
  const {platform} = await renderDiary('StepEditor');
  platform.photoPicker.result = range(7).map(
    index => `file:///temporary/${index}.jpg`,
  );

  await pressButton('Library');
  await screen.findByRole('button', {name: 'Remove photo 6'});

  expect((await saveAndGetFields(platform)).photoIds).toHaveLength(6);
});

test('a failed photo counts toward the six', async () => {
  await renderSavedStep({photoIds: range(5).map(String)}, FAILED_PHOTO_QUEUE);

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.queryByText('Library')).not.toBeOnTheScreen();
});

test('saving uploads a retried photo but not the attached ones', async () => {
  const {platform} = await renderSavedStep(
    {photoIds: ['attached']},
    FAILED_PHOTO_QUEUE,
  );

  await pressButton('Upload failed. Tap to retry');
  await pressButton('Save');

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {kind: 'uploadPhoto', photoId: 'failed'},
    {kind: 'updateStep', fields: {photoIds: ['attached', 'failed']}},
  ]);
});

test('a removed photo is detached from its step', async () => {
  const {platform} = await renderSavedStep({photoIds: ['blurred', 'sharp']});

  await pressButton('Remove photo 1');

  expect(await saveAndGetFields(platform)).toEqual({photoIds: ['sharp']});
});

test('a denied camera links to the system settings', async () => {
  const {platform} = await renderDiary('StepEditor');
  platform.permissions.isCameraGranted = false;

  await pressButton('Camera');
  await pressButton('Open Settings');

  await waitFor(() => expect(platform.permissions.openSettingsCount).toBe(1));
});

test('a denied camera offers the library instead', async () => {
  const {platform} = await renderDiary('StepEditor');
  platform.permissions.isCameraGranted = false;

  await pressButton('Camera');
  await pressButton('Choose from library');
  await screen.findByLabelText('Remove photo 1');

  expect((await saveAndGetFields(platform)).photoIds).toHaveLength(1);
});

test.each([
  ['20', 'Includes the 7 rows on your counter'],
  ['5', '2 rows stay on the counter'],
])('%s rows on a date with 7 counted rows show "%s"', async (text, message) => {
  await renderDiary('StepEditor', {
    countedDays: [{date: '2024-01-04', rowCount: 7}],
    params: {projectId: PROJECT_ID, date: '2024-01-04'},
  });

  await fillField('Rows knitted', text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});
