import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {buildStep} from '../../../dev/testing/exampleData';
import {advanceTime, startHeadlessApp} from '../../../dev/testing/HeadlessApp';
import {refreshRequested} from '../store/syncSlice';
import {deleteStep} from './diaryWrites';

const CREATE_STEP = 'POST /projects/:id/steps';
const LIST_STEPS = 'GET /projects/:id/steps';

let app;
let projectId;

beforeEach(async () => {
  app = await startHeadlessApp();
  projectId = await app.addProject();
});

const moveToForeground = async () => {
  app.platform.device.moveToForeground();
  await advanceTime();
};

describe('sending', () => {
  test('a step shows before the server responds', async () => {
    app.server.setHandler(CREATE_STEP, () => new Promise(() => {}));

    await app.addStep(projectId, {rowsAdded: 12});

    expect(app.getEntry(projectId).project.rowsDone).toBe(12);
  });

  test('only one request is in flight', async () => {
    app.server.setHandler(CREATE_STEP, () => new Promise(() => {}));

    await app.addStep(projectId);
    await app.addStep(projectId);

    expect(app.server.listRequests(CREATE_STEP)).toHaveLength(1);
  });

  test('offline writes are sent in order after reconnecting', async () => {
    await app.setOnline(false);
    await app.addStep(projectId, {note: 'first'});
    await app.addStep(projectId, {note: 'second'});

    await app.setOnline(true);

    expect(
      app.server.listRequests(CREATE_STEP).map(({body}) => body.note),
    ).toEqual(['first', 'second']);
  });

  test('a lost response counts the rows once', async () => {
    app.server.setHandler(CREATE_STEP, request => {
      app.diaryApi.handlers[CREATE_STEP](request);
      throw new TypeError('connection reset');
    });
    await app.addStep(projectId, {rowsAdded: 12});

    app.restoreHandlers();
    await moveToForeground();

    expect(app.state.diary.entries[projectId]).toMatchObject({
      project: {rowsDone: 12},
      steps: [{rowsAdded: 12}],
    });
  });

  test('a 404 on a deletion counts as success', async () => {
    await app.addStep(projectId);
    app.diaryApi.steps.clear();

    await app.store.dispatch(deleteStep(app.getEntry(projectId).steps[0]));
    await advanceTime();

    expect(app.state.queue).toMatchObject({pending: [], rejected: []});
    expect(app.getEntry(projectId).steps).toEqual([]);
  });
});

describe('retrying', () => {
  test.each([408, 429, 500, 503])(
    'a write that gets %i stays queued without an attempt limit',
    async status => {
      app.server.setHandler(CREATE_STEP, () => buildErrorResponse(status));
      await app.addStep(projectId);

      await advanceTime(20 * 60_000);

      expect(app.state.queue.pending).toHaveLength(1);
    },
  );

  test('the delay between attempts never exceeds 60 s', async () => {
    app.server.setHandler(CREATE_STEP, () => buildErrorResponse(503));
    await app.addStep(projectId);
    await advanceTime(20 * 60_000);

    app.restoreHandlers();
    await advanceTime(60_000);

    expect(app.diaryApi.steps.size).toBe(1);
  });

  test('the next attempt waits for Retry-After', async () => {
    app.server.setHandler(CREATE_STEP, () =>
      buildErrorResponse(429, 'rate_limited', {'Retry-After': '120'}),
    );
    await app.addStep(projectId);

    await advanceTime(239_000);

    expect(app.server.listRequests(CREATE_STEP)).toHaveLength(2);
  });

  test('pulling to refresh does not wait for Retry-After', async () => {
    app.server.setHandler(CREATE_STEP, () =>
      buildErrorResponse(503, 'error', {'Retry-After': '3600'}),
    );
    await app.addStep(projectId);
    app.restoreHandlers();

    app.store.dispatch(refreshRequested());
    await advanceTime();

    expect(app.diaryApi.steps.size).toBe(1);
  });

  test('returning to the foreground retries at once', async () => {
    app.server.setHandler(CREATE_STEP, () => buildErrorResponse(503));
    await app.addStep(projectId);
    app.restoreHandlers();

    await moveToForeground();

    expect(app.diaryApi.steps.size).toBe(1);
  });
});

describe('rejection', () => {
  test('a write that gets a 4xx moves from the queue to the rejected writes', async () => {
    app.server.setHandler(CREATE_STEP, () =>
      buildErrorResponse(409, 'progress_lower'),
    );

    await app.addStep(projectId, {note: 'Heel turned'});

    expect(app.state.queue).toMatchObject({
      pending: [],
      rejected: [{errorCode: 'progress_lower', fields: {note: 'Heel turned'}}],
    });
  });

  test('the steps of a rejected project are rejected without being sent', async () => {
    await app.setOnline(false);
    await app.addStep(await app.addProject());
    app.server.setHandler('POST /projects', () => buildErrorResponse(422));

    await app.setOnline(true);

    expect(app.state.queue.rejected).toMatchObject([
      {kind: 'createProject'},
      {kind: 'createStep'},
    ]);
    expect(app.server.listRequests(CREATE_STEP)).toEqual([]);
  });

  test('a rejection does not block writes to other projects', async () => {
    await app.setOnline(false);
    await app.addProject();
    await app.addStep(projectId);
    app.server.setHandler('POST /projects', () => buildErrorResponse(422));

    await app.setOnline(true);

    expect(app.diaryApi.steps.size).toBe(1);
  });
});

describe('fetching', () => {
  test('a step from another device arrives on returning to the foreground', async () => {
    const step = buildStep({id: projectId});
    app.diaryApi.steps.set(step.id, step);
    Object.assign(app.diaryApi.projects.get(projectId), {
      revision: 2,
      stepCount: 1,
    });

    await moveToForeground();

    expect(app.getEntry(projectId).steps).toEqual([step]);
  });

  test('a project that another device deleted disappears', async () => {
    app.diaryApi.projects.clear();

    await moveToForeground();

    expect(app.getEntry(projectId)).toBeUndefined();
  });

  test("this device's own writes cause no fetch of steps", async () => {
    await app.addStep(projectId);

    await moveToForeground();

    expect(app.server.listRequests(LIST_STEPS)).toEqual([]);
  });

  test('the diary is not fetched while a write is pending', async () => {
    app.server.setHandler(CREATE_STEP, () => buildErrorResponse(503));
    await app.addStep(projectId);
    const expectedRequests = app.server.listRequests('GET /projects');

    await moveToForeground();

    expect(app.server.listRequests('GET /projects')).toEqual(expectedRequests);
  });

  test('covers and pattern photos are prefetched', async () => {
    Object.assign(app.diaryApi.projects.get(projectId), {
      newestPhotoId: 'cover',
      patternPhotoId: 'chart',
    });

    await moveToForeground();

    expect([...app.platform.imageCache.urls]).toEqual([
      'https://api.example.com/photos/cover?width=540',
      'https://api.example.com/photos/chart?width=320',
      'https://api.example.com/photos/chart',
    ]);
  });
});
