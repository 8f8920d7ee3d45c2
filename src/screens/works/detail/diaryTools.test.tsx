import {screen} from '@testing-library/react-native';

import {buildYarn} from '../../../../dev/testing/exampleData';
import {
  fillField,
  pressButton,
  renderDiary,
  waitForQueuedWrites,
} from '../../../../dev/testing/renderDiary';
import {addCalendarDays, getToday} from '../../../lib/domain/dates';

const HALF_DONE = {
  progressMode: 'rows',
  progressPercent: 50,
  rowsDone: 100,
  rowsTotal: 200,
};
const FINISHED_DIARY = {
  project: {
    status: 'finished',
    progressPercent: 100,
    rowsDone: 160,
    startDate: '2024-01-01',
    endDate: '2024-01-10',
  },
  steps: [
    {date: '2024-01-10', photoIds: ['blocked']},
    {date: '2024-01-01', photoIds: ['cast-on']},
  ],
};
const FROGGED_DIARY = {
  project: {...HALF_DONE, status: 'frogged'},
  steps: [{note: 'One stitch short', rowsAdded: 100}],
};

const addRows = async rowsText => {
  await pressButton('Add step');
  await fillField('Rows knitted', rowsText);
  await pressButton('Save');
};

const restartProject = async () => {
  await pressButton('Restart');
  await pressButton('Restart project');
  await screen.findByText('In progress');
};

const knitAgain = async projectFields => {
  const {platform} = await renderDiary('ProjectDetail', {
    project: {...FINISHED_DIARY.project, ...projectFields},
  });
  await pressButton('Knit again');
  await pressButton('Save');
  const [write] = await waitForQueuedWrites(platform);
  return write;
};

test('rows that are counted but not logged show on Project detail', async () => {
  await renderDiary('ProjectDetail');

  await pressButton('Count rows');
  await pressButton(/Tap for each row/);
  await pressButton('Back');

  expect(screen.getByText('1 row counted, not logged yet')).toBeOnTheScreen();
});

test('"Add step" takes the rows counted today off the counter', async () => {
  await renderDiary('ProjectDetail', {
    countedDays: [{date: getToday(), rowCount: 7}],
  });

  await pressButton('Add step');
  await pressButton('Save');

  expect(await screen.findByText('+7 rows')).toBeOnTheScreen();
  expect(screen.queryByText(/not logged yet/)).not.toBeOnTheScreen();
});

test('three recent days with rows give a finish estimate', async () => {
  const steps = [0, -1, -2].map(dayOffset => ({
    date: addCalendarDays(getToday(), dayOffset),
    rowsAdded: 20,
  }));

  await renderDiary('ProjectDetail', {project: HALF_DONE, steps});

  expect(screen.getByText(/At this pace you finish around/)).toBeOnTheScreen();
});

test('a step that reaches 100 % offers to finish the project', async () => {
  await renderDiary('ProjectDetail', {project: HALF_DONE});

  await addRows('100');

  expect(await screen.findByText(/Is “Cable Hat” finished/)).toBeOnTheScreen();
});

test('a step below 100 % does not offer to finish', async () => {
  await renderDiary('ProjectDetail', {project: HALF_DONE});

  await addRows('50');

  await screen.findByText('150 of 200 rows');
  expect(screen.queryByText('Mark finished')).not.toBeOnTheScreen();
});

test('opening a project that is already at 100 % does not ask again', async () => {
  await renderDiary('ProjectDetail', {project: {progressPercent: 100}});

  expect(screen.queryByText(/Is “Cable Hat” finished/)).not.toBeOnTheScreen();
});

test('"Mark finished" finishes the project on the day of the tap', async () => {
  const {platform} = await renderDiary('ProjectDetail', {
    project: {progressPercent: 100},
  });

  await pressButton(/Mark finished/);

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {fields: {status: 'finished', endDate: getToday()}},
  ]);
});

test('a finished project shows its first and last photo', async () => {
  await renderDiary('ProjectDetail', FINISHED_DIARY);

  expect(screen.getByText('First · 1 Jan 2024')).toBeOnTheScreen();
  expect(screen.getByText('Last · 10 Jan 2024')).toBeOnTheScreen();
});

test('a finished project shows its days, steps and rows', async () => {
  await renderDiary('ProjectDetail', FINISHED_DIARY);

  expect(screen.getByLabelText('Days: 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Steps: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rows: 160')).toBeOnTheScreen();
});

test('"Knit again" creates a project with the same pattern, yarn and needles', async () => {
  const materials = {
    patternName: 'Tidewater Cables',
    yarns: [buildYarn()],
    needles: [{sizeMm: 4.5, type: 'circular'}],
  };

  const write = await knitAgain(materials);

  expect(write).toMatchObject({kind: 'createProject', fields: materials});
});

test('"Knit again" copies nothing that belongs to the earlier piece', async () => {
  const write = await knitAgain({
    visibility: 'public',
    patternPhotoId: 'chart',
    yarns: [buildYarn({skeins: 2, dyeLot: '0412'})],
  });

  expect(write.fields).toMatchObject({
    status: 'in_progress',
    progressPercent: 0,
    rowsDone: 0,
    endDate: null,
    visibility: 'private',
    patternPhotoId: null,
    yarns: [{skeins: null, dyeLot: null}],
  });
});

test('"Restart" zeroes the progress of a frogged project', async () => {
  await renderDiary('ProjectDetail', FROGGED_DIARY);

  await restartProject();

  expect(screen.getByText('0 of 200 rows')).toBeOnTheScreen();
});

test('"Restart" keeps the earlier steps and labels them', async () => {
  await renderDiary('ProjectDetail', FROGGED_DIARY);

  await restartProject();

  expect(screen.getByText('One stitch short')).toBeOnTheScreen();
  expect(screen.getByText('Before restart')).toBeOnTheScreen();
});

test('"Restart" logs the counted rows first', async () => {
  const {platform} = await renderDiary('ProjectDetail', {
    ...FROGGED_DIARY,
    countedDays: [{date: '2024-01-04', rowCount: 5}],
  });

  await restartProject();

  expect(await waitForQueuedWrites(platform, 2)).toMatchObject([
    {kind: 'createStep', fields: {rowsAdded: 5}},
    {kind: 'restartProject'},
  ]);
});

test('"Restart" removes the pattern repeat of the frogged attempt', async () => {
  await renderDiary('ProjectDetail', FROGGED_DIARY);
  await pressButton('Project options');
  await pressButton('Count rows');
  await pressButton('Add a pattern repeat');
  await fillField('Rows in one repeat', '8');
  await pressButton('Save repeat');
  await screen.findByText('Repeat: row 0 of 8');
  await pressButton('Back');

  await restartProject();
  await pressButton('Count rows');

  expect(screen.getByText('Add a pattern repeat')).toBeOnTheScreen();
});
