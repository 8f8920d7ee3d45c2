import {Picker} from '@react-native-picker/picker';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  fillField,
  pickDate,
  pressButton,
  renderDiary,
  waitForQueuedWrites,
} from '../../../../dev/testing/renderDiary';
import {getToday} from '../../../lib/domain/dates';

const FINISHED = {
  status: 'finished',
  progressPercent: 100,
  endDate: '2024-01-10',
};

const renderNewProject = () => renderDiary('ProjectEditor', {params: {}});

const changeStatus = async status => {
  await pressButton(/^Status:/);
  // The native wheel renders no options that a test could press.
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', status),
  );
  await pressButton('Done');
  // The sheet covers the form until it has slid away.
  await waitFor(() => expect(screen.queryByText('Done')).not.toBeOnTheScreen());
};

const saveAndGetFields = async platform => {
  await pressButton('Save');
  return (await waitForQueuedWrites(platform)).at(-1).fields;
};

test('a title is enough to create a project and open it', async () => {
  await renderNewProject();

  await fillField('Title', '  Train Socks ');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', {name: 'Train Socks'}),
  ).toBeOnTheScreen();
});

test('a new project is private', async () => {
  const {platform} = await renderNewProject();

  await fillField('Title', 'Train Socks');

  expect((await saveAndGetFields(platform)).visibility).toBe('private');
});

test('an edit sends only the changed fields', async () => {
  const {platform} = await renderDiary('ProjectEditor');

  await fillField('Gauge', '20 sts');

  expect(await saveAndGetFields(platform)).toEqual({gauge: '20 sts'});
});

test('a title of 60 emoji is within the limit', async () => {
  const {platform} = await renderDiary('ProjectEditor');
  const title = '🧶'.repeat(60);

  await fillField('Title', title);

  expect(await saveAndGetFields(platform)).toEqual({title});
});

test.each([
  ['Title', 61, '60'],
  ['Pattern name', 201, '200'],
  ['Designer', 201, '200'],
  ['Source', 201, '200'],
  ['Size', 201, '200'],
  ['Gauge', 201, '200'],
  ['Private notes', 5001, '5,000'],
])('%s of %i characters shows the limit %s', async (label, length, limit) => {
  await renderDiary('ProjectEditor');

  await fillField(label, 'a'.repeat(length));
  await pressButton('Save');

  expect(
    await screen.findByText(`Keep this to ${limit} characters or fewer.`),
  ).toBeOnTheScreen();
});

test.each([
  ['Title', '   ', 'Give your project a title.'],
  ['Total rows', '', 'How many rows does your pattern have? Enter 1 or more.'],
  ['Total rows', '0', 'Enter a whole number from 1 to 1,000,000.'],
  ['Rows done', '12.5', 'Enter a whole number from 0 to 1,000,000.'],
])('%s %j shows "%s"', async (label, text, message) => {
  await renderDiary('ProjectEditor', {
    project: {progressMode: 'rows', rowsTotal: 200},
  });

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a percent above 100 shows the allowed range', async () => {
  await renderDiary('ProjectEditor');

  await fillField('Percent done', '101');
  await pressButton('Save');

  expect(
    await screen.findByText('Enter a whole number from 0 to 100.'),
  ).toBeOnTheScreen();
});

test('an end date before the start date shows a message', async () => {
  await renderDiary('ProjectEditor', {project: {startDate: '2024-01-10'}});

  await pickDate('Ended', '2024-01-09');
  await pressButton('Save');

  expect(
    await screen.findByText("The end date can't be before the start date."),
  ).toBeOnTheScreen();
});

test('finishing fills an empty end date with today', async () => {
  const {platform} = await renderDiary('ProjectEditor');

  await changeStatus('finished');

  expect((await saveAndGetFields(platform)).endDate).toBe(getToday());
});

test('finishing with a cleared end date still sends the day of the tap', async () => {
  const {platform} = await renderDiary('ProjectEditor');

  await changeStatus('finished');
  await pressButton('Clear Ended');

  expect((await saveAndGetFields(platform)).endDate).toBe(getToday());
});

test('changing the status back before saving removes the filled end date', async () => {
  const {platform} = await renderDiary('ProjectEditor');
  await fillField('Title', 'Train Socks');
  await changeStatus('finished');

  await changeStatus('in_progress');

  expect(await saveAndGetFields(platform)).toEqual({title: 'Train Socks'});
});

test('reopening a finished project keeps its end date', async () => {
  const {platform} = await renderDiary('ProjectEditor', {project: FINISHED});

  await changeStatus('in_progress');

  expect(await saveAndGetFields(platform)).toEqual({status: 'in_progress'});
});

test('the end date of a reopened project can be cleared', async () => {
  const {platform} = await renderDiary('ProjectEditor', {project: FINISHED});

  await changeStatus('in_progress');
  await pressButton('Clear Ended');

  expect((await saveAndGetFields(platform)).endDate).toBeNull();
});

test('a new planned project has no start date', async () => {
  const {platform} = await renderNewProject();
  await fillField('Title', 'Train Socks');

  await changeStatus('planned');

  expect((await saveAndGetFields(platform)).startDate).toBeNull();
});

test('starting a planned project fills its start date with today', async () => {
  const {platform} = await renderDiary('ProjectEditor', {
    project: {status: 'planned'},
  });

  await changeStatus('in_progress');

  expect((await saveAndGetFields(platform)).startDate).toBe(getToday());
});

test('a pattern photo is uploaded before the edit that attaches it', async () => {
  const {platform} = await renderDiary('ProjectEditor');

  await pressButton(/Add a pattern photo/);
  await pressButton('Choose from library');
  await screen.findByText('Change pattern photo');
  await pressButton('Save');

  const [upload, edit] = await waitForQueuedWrites(platform);
  expect(edit.fields).toEqual({patternPhotoId: upload.photoId});
});

test('cancelling with changes asks before discarding them', async () => {
  await renderNewProject();
  await fillField('Title', 'Train Socks');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed storage write keeps the form open with its text', async () => {
  const {platform} = await renderNewProject();
  await fillField('Title', 'Train Socks');
  platform.storage.isWriteFailing = true;

  await pressButton('Save');

  expect(await screen.findByText(/Couldn't save on this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Train Socks');
});
