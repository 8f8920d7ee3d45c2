import {screen, waitFor} from '@testing-library/react-native';

import {restartApp} from '../../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  PROJECT_ID,
  renderDiary,
  waitForQueuedWrites,
} from '../../../../dev/testing/renderDiary';

const TAP_AREA = /Tap for each row/;
const FIRST_DAY = {date: '2024-01-04', rowCount: 5};
const SECOND_DAY = {date: '2024-01-05', rowCount: 2};

const renderCounter = countedDays =>
  renderDiary('RowCounter', {project: {rowsDone: 124}, countedDays});

const findRowNumber = rowNumber =>
  screen.findByRole('button', {name: `Row ${rowNumber}. Correct the count`});

const correctCount = async text => {
  await pressButton(/Correct the count/);
  await fillField('Rows done', text);
  await pressButton('Save count');
};

const saveRepeat = async (repeatLength, position) => {
  await pressButton('Add a pattern repeat');
  await fillField('Rows in one repeat', repeatLength);
  await fillField('Rows done in this repeat', position);
  await pressButton('Save repeat');
};

test('a tap continues from the logged rows', async () => {
  await renderCounter();

  await pressButton(TAP_AREA);

  expect(await findRowNumber(125)).toBeOnTheScreen();
});

test('a tap plays haptic feedback', async () => {
  const {platform} = await renderCounter();

  await pressButton(TAP_AREA);

  expect(platform.device.hapticTapCount).toBe(1);
});

test('the time of the last tap is shown after a restart', async () => {
  const {platform} = await renderCounter();
  await pressButton(TAP_AREA);

  await restartApp(platform, {
    initialRoute: 'RowCounter',
    params: {projectId: PROJECT_ID},
  });

  expect(screen.getByText('Last tap · Just now')).toBeOnTheScreen();
});

test('the tap area is disabled at the row limit of a project', async () => {
  await renderDiary('RowCounter', {project: {rowsDone: 1_000_000}});

  expect(screen.getByRole('button', {name: /as high as/})).toBeDisabled();
});

test('Undo removes one row', async () => {
  await renderCounter([FIRST_DAY]);

  await pressButton('Undo');

  expect(await findRowNumber(128)).toBeOnTheScreen();
});

test.each(['Undo', 'Log rows'])(
  '"%s" is disabled without unlogged rows',
  async name => {
    await renderCounter();

    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);

test('the counter keeps the screen awake', async () => {
  const {platform} = await renderCounter();

  expect(platform.device.isScreenKeptAwake).toBe(true);
});

test('the screen can sleep while another screen covers the counter', async () => {
  const {platform} = await renderCounter([FIRST_DAY]);

  await pressButton('Log 5 rows');

  await waitFor(() => expect(platform.device.isScreenKeptAwake).toBe(false));
});

test('logging creates a step with the counted rows and their date', async () => {
  const {platform} = await renderCounter([FIRST_DAY]);

  await pressButton('Log 5 rows');
  await pressButton('Save');

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {kind: 'createStep', fields: {date: FIRST_DAY.date, rowsAdded: 5}},
  ]);
});

test('logging leaves the row number unchanged', async () => {
  await renderCounter([FIRST_DAY]);

  await pressButton('Log 5 rows');
  await pressButton('Save');

  expect(await findRowNumber(129)).toBeOnTheScreen();
});

test('cancelling the Step editor keeps the rows on the counter', async () => {
  await renderCounter([FIRST_DAY]);
  await pressButton('Log 5 rows');

  await pressButton('Cancel');

  expect(screen.getByRole('button', {name: 'Log 5 rows'})).toBeEnabled();
});

test('logging one of several days keeps the other days', async () => {
  await renderCounter([FIRST_DAY, SECOND_DAY]);

  await pressButton('Log 7 rows');
  await pressButton(/4 Jan 2024/);
  await pressButton('Save');

  expect(await screen.findByRole('button', {name: 'Log 2 rows'})).toBeEnabled();
});

test('"Log every day" creates a step for each date', async () => {
  const {platform} = await renderCounter([FIRST_DAY, SECOND_DAY]);

  await pressButton('Log 7 rows');
  await pressButton('Log every day');

  expect(await waitForQueuedWrites(platform, 2)).toMatchObject([
    {fields: {date: FIRST_DAY.date, rowsAdded: 5}},
    {fields: {date: SECOND_DAY.date, rowsAdded: 2}},
  ]);
});

test('a correction below the logged rows lowers the rows of the project', async () => {
  const {platform} = await renderCounter([FIRST_DAY]);

  await correctCount('120');

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {kind: 'updateProject', fields: {rowsDone: 120}},
  ]);
});

test.each(['', '12.5', '10125'])(
  'a correction to %j shows the allowed range',
  async text => {
    await renderCounter();

    await correctCount(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a whole number from 0 to 10,124.',
    );
  },
);

test('a pattern repeat starts over after its last row', async () => {
  await renderCounter();
  await saveRepeat('8', '8');
  await screen.findByText('Repeat: row 8 of 8');

  await pressButton(TAP_AREA);

  expect(screen.getByText('Repeat: row 1 of 8')).toBeOnTheScreen();
});

test('a pattern repeat can be removed', async () => {
  await renderCounter();
  await saveRepeat('8', '');

  await pressButton('Repeat: row 0 of 8');
  await pressButton('Remove repeat');

  expect(await screen.findByText('Add a pattern repeat')).toBeOnTheScreen();
});

test.each([
  ['', '3', 'Enter a whole number from 2 to 999.'],
  ['8', '9', "This can't be more than the rows in one repeat."],
])(
  'a repeat of %j rows at position %j shows "%s"',
  async (repeatLength, position, message) => {
    await renderCounter();

    await saveRepeat(repeatLength, position);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  },
);

test('the counter of a deleted project says so', async () => {
  await renderDiary('RowCounter', {params: {projectId: 'deleted-project'}});

  expect(screen.getByText('This project was deleted')).toBeOnTheScreen();
});
