// Responses that come from a proxy in front of the API.
import {buildPage} from '../../../dev/testing/exampleData';
import {advanceTime, startHeadlessApp} from '../../../dev/testing/HeadlessApp';
import {deleteProject} from './diaryWrites';

const CREATE_STEP = 'POST /projects/:id/steps';
const EVERY_ROUTE = '.*';

let app;
let projectId;

beforeEach(async () => {
  app = await startHeadlessApp();
  projectId = await app.addProject();
});

const setProxyResponse = (route, status) =>
  app.server.setHandler(route, () => new Response('<h1>Error</h1>', {status}));

describe.each([401, 403, 404])(
  'while a proxy answers every request with %i',
  status => {
    beforeEach(() => setProxyResponse(EVERY_ROUTE, status));

    test('a step stays queued', async () => {
      await app.addStep(projectId);

      expect(app.state.queue.pending).toMatchObject([{kind: 'createStep'}]);
    });

    test('a photo stays queued', async () => {
      await app.addStep(projectId, {photoIds: [await app.importPhoto()]});

      expect(app.state.queue.pending[0]).toMatchObject({kind: 'uploadPhoto'});
    });

    test('a deletion stays queued', async () => {
      await app.store.dispatch(deleteProject(projectId));
      await advanceTime();

      expect(app.state.queue.pending).toMatchObject([{kind: 'deleteProject'}]);
    });
  },
);

test('a write that a proxy refuses while the server is healthy is rejected', async () => {
  setProxyResponse(CREATE_STEP, 403);

  await app.addStep(projectId);

  expect(app.state.queue.rejected).toMatchObject([{kind: 'createStep'}]);
});

test("a proxy's 404 for a project's steps keeps the project", async () => {
  Object.assign(app.diaryApi.projects.get(projectId), {
    revision: 5,
    stepCount: 1,
  });
  setProxyResponse('GET /projects/:id/steps', 404);

  await app.restartProcess();

  expect(app.getEntry(projectId)).toBeDefined();
});

test('an HTML page from a captive portal does not confirm a write', async () => {
  setProxyResponse(CREATE_STEP, 200);

  await app.addStep(projectId);

  expect(app.state.queue.pending).toHaveLength(1);
});

test('a POST that was redirected to a GET does not confirm a write', async () => {
  app.server.setHandler(CREATE_STEP, () => buildPage([]));

  await app.addStep(projectId);

  expect(app.state.queue.pending).toHaveLength(1);
});
