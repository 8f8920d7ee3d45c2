import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {advanceTime, startHeadlessApp} from '../../../dev/testing/HeadlessApp';
import {
  deleteStep,
  retryStepPhoto,
  updateProject,
  updateStep,
} from './diaryWrites';

const UPLOAD_PHOTO = 'POST /photos';

let app;
let projectId;
let photoId;

beforeEach(async () => {
  app = await startHeadlessApp();
  projectId = await app.addProject();
  photoId = await app.importPhoto();
});

const addStepWithFailingUpload = async status => {
  app.server.setHandler(UPLOAD_PHOTO, () => buildErrorResponse(status));
  await app.addStep(projectId, {photoIds: [photoId]});
};

const listPhotoFiles = () => app.platform.photoFiles.listFiles('current-user');

test('a picked photo is resized to 2,048 px at quality 0.8', async () => {
  const resizeToJpeg = jest.spyOn(app.platform.imageResizer, 'resizeToJpeg');

  await app.importPhoto();

  expect(resizeToJpeg).toHaveBeenCalledWith(expect.any(String), {
    maxSidePixels: 2048,
    quality: 0.8,
  });
});

test("an offline photo uploads from the app's own copy after a restart", async () => {
  await app.setOnline(false);
  await app.addStep(projectId, {photoIds: [photoId]});
  await app.restartProcess();

  await app.setOnline(true);

  expect(app.server.listRequests(UPLOAD_PHOTO)).toMatchObject([
    {
      body: {
        fileUri: expect.stringMatching('^file:///documents/current-user/'),
      },
    },
  ]);
});

test.each([413, 422, 429])(
  'an upload that gets %i fails at once',
  async status => {
    await addStepWithFailingUpload(status);

    expect(app.state.queue.failedPhotos).toMatchObject([{photoId}]);
  },
);

test('a step saves without its failed photo', async () => {
  await addStepWithFailingUpload(422);

  expect(app.diaryApi.listSteps(projectId)).toMatchObject([{photoIds: []}]);
});

test('an upload fails after 3 server errors while the server is healthy', async () => {
  await addStepWithFailingUpload(500);

  await advanceTime(60_000);

  expect(app.server.listRequests(UPLOAD_PHOTO)).toHaveLength(3);
  expect(app.state.queue.failedPhotos).toMatchObject([{photoId}]);
});

test('an upload keeps waiting while the health check fails too', async () => {
  app.server.setHandler('GET /health', () => buildErrorResponse(503));
  await addStepWithFailingUpload(503);

  await advanceTime(10 * 60_000);

  expect(app.state.queue).toMatchObject({
    pending: [{kind: 'uploadPhoto'}, {kind: 'createStep'}],
    failedPhotos: [],
  });
});

test('a failed photo and its file survive a restart and a refetch', async () => {
  await addStepWithFailingUpload(422);

  await app.restartProcess();

  expect(app.state.queue.failedPhotos).toMatchObject([{photoId}]);
  expect(await listPhotoFiles()).toHaveProperty(photoId);
});

test('a retry attaches the photo to its step', async () => {
  await addStepWithFailingUpload(422);
  app.restoreHandlers();

  await app.store.dispatch(
    retryStepPhoto(app.getEntry(projectId).steps[0], photoId),
  );
  await advanceTime();

  expect(app.diaryApi.listSteps(projectId)).toMatchObject([
    {photoIds: [photoId]},
  ]);
  expect(app.state.queue.failedPhotos).toEqual([]);
});

test('an edit that began before a photo failed uploads that photo again', async () => {
  await app.setOnline(false);
  await addStepWithFailingUpload(422);
  const [openedStep] = app.getEntry(projectId).steps;
  await app.setOnline(true);
  app.restoreHandlers();
  const photoIds = [photoId, await app.importPhoto()];

  await app.store.dispatch(updateStep(openedStep, {photoIds}));
  await advanceTime();

  expect(app.diaryApi.listSteps(projectId)).toMatchObject([{photoIds}]);
});

test('deleting a step discards its failed photo', async () => {
  await addStepWithFailingUpload(422);

  await app.store.dispatch(deleteStep(app.getEntry(projectId).steps[0]));

  expect(app.state.queue.failedPhotos).toEqual([]);
});

test('a photo that was removed before its upload failed stays removed', async () => {
  await app.setOnline(false);
  await addStepWithFailingUpload(422);
  await app.store.dispatch(
    updateStep(app.getEntry(projectId).steps[0], {photoIds: []}),
  );

  await app.setOnline(true);

  expect(app.state.queue).toMatchObject({pending: [], failedPhotos: []});
});

test('a pattern photo that was removed before its upload failed stays removed', async () => {
  app.server.setHandler(UPLOAD_PHOTO, () => buildErrorResponse(422));
  await app.setOnline(false);
  await app.store.dispatch(updateProject(projectId, {patternPhotoId: photoId}));
  await app.store.dispatch(updateProject(projectId, {patternPhotoId: null}));

  await app.setOnline(true);

  expect(app.state.queue).toMatchObject({pending: [], failedPhotos: []});
});

test('a failed photo is discarded after another device deleted its project', async () => {
  await addStepWithFailingUpload(422);
  app.diaryApi.projects.clear();

  await app.restartProcess();

  expect(app.state.queue.failedPhotos).toEqual([]);
});

test('a rejected step keeps the photo that failed before it', async () => {
  app.diaryApi.projects.clear();

  await addStepWithFailingUpload(422);

  expect(app.state.queue.rejected).toMatchObject([
    {fields: {photoIds: [photoId]}},
  ]);
});

test('a rejected project keeps the pattern photo that failed before it', async () => {
  app.server.setHandler(UPLOAD_PHOTO, () => buildErrorResponse(422));
  app.server.setHandler('POST /projects', () => buildErrorResponse(422));

  await app.addProject({patternPhotoId: photoId});

  expect(app.state.queue.rejected).toMatchObject([
    {fields: {patternPhotoId: photoId}},
  ]);
});

test('an upload with a revoked token ends the session', async () => {
  app.server.setHandler('GET /me', () => buildErrorResponse(401));

  await addStepWithFailingUpload(401);

  expect(app.state.session.user).toBeNull();
});

test("a rejected step's photo file survives a restart", async () => {
  app.diaryApi.projects.clear();
  await app.addStep(projectId, {photoIds: [photoId]});

  await app.restartProcess();

  expect(await listPhotoFiles()).toHaveProperty(photoId);
});

test("a synced photo's file is deleted at the next start", async () => {
  await app.addStep(projectId, {photoIds: [photoId]});

  await app.restartProcess();

  expect(await listPhotoFiles()).toEqual({});
});
