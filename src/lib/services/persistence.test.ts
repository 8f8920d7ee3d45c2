import times from 'lodash/times';

import {
  buildProjectFields,
  buildStepFields,
} from '../../../dev/testing/exampleData';
import {advanceTime, startHeadlessApp} from '../../../dev/testing/HeadlessApp';
import {selectDiaryEntries} from '../store/diarySelectors';
import {writesEnqueued} from '../store/queueSlice';
import {storedValueChanged} from '../store/storedValuesSlice';
import {createStep, deleteProject} from './diaryWrites';
import {commitAction} from './persistence';
import {restoreSession} from './session';

const QUEUE_KEY = 'v1/current-user/queue';

let app;

beforeEach(async () => {
  app = await startHeadlessApp();
});

const spyOnWrittenKeys = () => {
  const setMany = jest.spyOn(app.platform.storage, 'setMany');
  return () => setMany.mock.calls.map(([entries]) => Object.keys(entries));
};

const enqueueLargeDiary = () => {
  const stepFields = buildStepFields({note: '뜨'.repeat(1000)});
  const writes = times(60, String).flatMap(projectId => [
    {kind: 'createProject', projectId, fields: buildProjectFields()},
    ...times(40, index => ({
      kind: 'createStep',
      projectId,
      stepId: `${projectId}-${index}`,
      fields: stepFields,
    })),
  ]);
  return app.store.dispatch(commitAction(writesEnqueued({writes})));
};

test('an offline project and step sync once after a restart', async () => {
  await app.setOnline(false);
  await app.addStep(await app.addProject());
  await app.restartProcess();

  await app.setOnline(true);

  expect([app.diaryApi.projects.size, app.diaryApi.steps.size]).toEqual([1, 1]);
});

test('a synced diary opens offline', async () => {
  const projectId = await app.addProject();
  await app.addStep(projectId, {note: 'Cast on'});
  await app.setOnline(false);

  await app.restartProcess();

  expect(app.getEntry(projectId).steps).toMatchObject([{note: 'Cast on'}]);
});

test('a write that cannot be stored is refused and not queued', async () => {
  app.platform.storage.isWriteFailing = true;

  await expect(app.addProject()).rejects.toThrow('isWriteFailing');

  expect(app.state.queue.pending).toEqual([]);
});

test('a confirmation stores the queue and its one project in one transaction', async () => {
  await app.addProject();
  const projectId = await app.addProject();
  const listWrittenKeys = spyOnWrittenKeys();

  await app.addStep(projectId);

  expect(listWrittenKeys().at(-1)).toEqual([
    QUEUE_KEY,
    `v1/current-user/project/${projectId}`,
  ]);
});

test('the stored values of a batch change in the transaction of its writes', async () => {
  const projectId = await app.addProject();
  const listWrittenKeys = spyOnWrittenKeys();

  await app.store.dispatch(
    createStep(projectId, buildStepFields(), {storedValues: {counter: 0}}),
  );

  expect(listWrittenKeys()[0]).toEqual([
    QUEUE_KEY,
    'v1/current-user/value/counter',
  ]);
});

test('a stored write is queued even if the key of its deleted value cannot be removed', async () => {
  const projectId = await app.addProject();
  await app.setOnline(false);
  app.store.dispatch(storedValueChanged({name: 'counter', value: 12}));
  jest
    .spyOn(app.platform.storage, 'removeMany')
    .mockRejectedValue(new Error('disk I/O error'));

  await app.store.dispatch(
    createStep(projectId, buildStepFields(), {storedValues: {counter: null}}),
  );

  expect(app.state.queue.pending).toHaveLength(1);
});

test('a deleted project leaves no storage key', async () => {
  const projectId = await app.addProject();

  await app.store.dispatch(deleteProject(projectId));
  await advanceTime();

  expect(await app.platform.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining(projectId),
  );
});

describe('with 60 projects of 40 steps of 1,000 characters', () => {
  beforeEach(async () => {
    await app.setOnline(false);
    await enqueueLargeDiary();
  });

  test('every step loads after a restart', async () => {
    await app.restartProcess();

    expect(
      Object.values(selectDiaryEntries(app.state)).flatMap(({steps}) => steps),
    ).toHaveLength(2400);
  });

  test('no stored value reaches 1 MB', () => {
    const byteCounts = [...app.platform.storage.values.values()].map(
      value => new TextEncoder().encode(value).length,
    );

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });
});

test('a corrupt queue is reported and not overwritten', async () => {
  app.platform.storage.values.set(QUEUE_KEY, '1:{"pending":[');

  await app.restartProcess();

  expect(app.state.session.status).toBe('storageError');
  expect(app.platform.storage.values.get(QUEUE_KEY)).toBe('1:{"pending":[');
});

test('pending writes are intact once a failing storage is readable again', async () => {
  await app.setOnline(false);
  await app.addProject();
  app.platform.storage.isReadFailing = true;
  await app.restartProcess();

  app.platform.storage.isReadFailing = false;
  await app.store.dispatch(restoreSession());

  expect(app.state.queue.pending).toHaveLength(1);
});
