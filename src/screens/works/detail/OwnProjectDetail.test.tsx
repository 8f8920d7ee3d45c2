import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  pressButton,
  PROJECT_ID,
  readStoredState,
  renderDiary,
  waitForQueuedWrites,
} from '../../../../dev/testing/renderDiary';

const buildFailedPhotoQueue = stepId => ({
  failedPhotos: [{photoId: 'failed', projectId: PROJECT_ID, stepId}],
});

test('a frogged project has no progress bar', async () => {
  await renderDiary('ProjectDetail', {project: {status: 'frogged'}});

  expect(screen.getByText('Frogged')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('a hidden project tells its owner the reason', async () => {
  await renderDiary('ProjectDetail', {
    project: {hidden: true, hiddenReasons: ['copyright']},
  });

  expect(screen.getByText(/hid this project.*Copyright/)).toBeOnTheScreen();
});

test('a needle shows its US size', async () => {
  await renderDiary('ProjectDetail', {
    project: {needles: [{sizeMm: 4.5, type: 'circular'}]},
  });

  expect(screen.getByText('US 7')).toBeOnTheScreen();
});

test('the Share toggle has a waiting mark while its change is pending', async () => {
  const {user} = await renderDiary('ProjectDetail');

  await user.press(screen.getByRole('switch', {name: 'Share to the feed'}));

  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a project is not deleted before the confirmation', async () => {
  const {platform} = await renderDiary('ProjectDetail');

  await pressButton('Project options');
  await pressButton('Delete project');

  expect(await screen.findByText('Delete “Cable Hat”?')).toBeOnTheScreen();
  expect((await readStoredState(platform)).queue.pending).toEqual([]);
});

test('deleting a step subtracts its rows', async () => {
  await renderDiary('ProjectDetail', {
    project: {progressMode: 'rows', rowsDone: 50, rowsTotal: 200},
    steps: [{rowsAdded: 20}],
  });

  await pressButton('Step options');
  await pressButton('Delete step');
  await pressButton('Delete');

  expect(await screen.findByText('30 of 200 rows')).toBeOnTheScreen();
});

test('retrying a failed step photo queues its upload, then a step edit', async () => {
  const {platform} = await renderDiary('ProjectDetail', {
    steps: [{id: 'step-1', photoIds: ['uploaded']}],
    queue: buildFailedPhotoQueue('step-1'),
  });

  await pressButton('Upload failed. Tap to retry');

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {kind: 'uploadPhoto', photoId: 'failed'},
    {kind: 'updateStep', fields: {photoIds: ['uploaded', 'failed']}},
  ]);
});

test('retrying a failed pattern photo queues its upload, then a project edit', async () => {
  const {platform} = await renderDiary('ProjectDetail', {
    queue: buildFailedPhotoQueue(null),
  });

  await pressButton(/Upload failed/);

  expect(await waitForQueuedWrites(platform)).toMatchObject([
    {kind: 'uploadPhoto', photoId: 'failed'},
    {kind: 'updateProject', fields: {patternPhotoId: 'failed'}},
  ]);
});

describe('photo viewer', () => {
  const steps = [{date: '2024-01-04', photoIds: ['crown', 'cables', 'brim']}];

  test('opens on the pressed photo', async () => {
    await renderDiary('ProjectDetail', {steps});

    await pressButton('Open photo 2');

    expect(screen.getByText('4 Jan 2024 · 2 of 3')).toBeOnTheScreen();
  });

  test('goes back once when a photo is pulled down', async () => {
    await renderDiary('ProjectDetail', {steps});
    await pressButton('Open photo 1');
    const [photo] = screen.getAllByLabelText('Knitting photo');

    await act(async () => {
      fireEvent(photo, 'verticalPull', {translateY: 200});
      fireEvent(photo, 'verticalPull', {translateY: 220});
    });

    expect(screen.getByRole('button', {name: 'Add step'})).toBeOnTheScreen();
  });

  test('makes the visible photo the cover', async () => {
    const {user, platform} = await renderDiary('ProjectDetail', {steps});
    await pressButton('Open photo 1');
    await pressButton('Next photo');

    await user.press(screen.getByRole('checkbox', {name: 'Use as cover'}));

    expect(await waitForQueuedWrites(platform)).toMatchObject([
      {fields: {coverPhotoId: 'cables'}},
    ]);
  });

  test('clears the choice of the current cover', async () => {
    const {user, platform} = await renderDiary('ProjectDetail', {
      project: {coverPhotoId: 'brim'},
      steps,
    });
    await pressButton('Open cover photo');

    await user.press(screen.getByRole('checkbox', {checked: true}));

    expect(await waitForQueuedWrites(platform)).toMatchObject([
      {fields: {coverPhotoId: null}},
    ]);
  });
});
