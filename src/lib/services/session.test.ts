import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {buildProject, buildUser} from '../../../dev/testing/exampleData';
import {advanceTime, startHeadlessApp} from '../../../dev/testing/HeadlessApp';
import {selectOwnProjects} from '../store/diarySelectors';
import {signOut} from './session';

const OTHER_USER = buildUser({id: 'other-user'});

const delay = (milliseconds, value) =>
  new Promise(resolve => setTimeout(resolve, milliseconds, value));

let app;

beforeEach(async () => {
  app = await startHeadlessApp();
});

describe('after a queued write gets 401', () => {
  beforeEach(async () => {
    app.server.setHandler('POST /projects', () => buildErrorResponse(401));
    await app.addProject();
    app.restoreHandlers();
  });

  test('the app is in visitor mode', () => {
    expect(app.state.session).toMatchObject({user: null, token: null});
  });

  test('a different user does not send it', async () => {
    await app.signIn(OTHER_USER);

    await advanceTime(120_000);

    expect(app.diaryApi.projects.size).toBe(0);
  });

  test('a different user does not see it', async () => {
    await app.signIn(OTHER_USER);

    expect(selectOwnProjects(app.state)).toEqual([]);
  });

  test('it syncs when its owner returns', async () => {
    await app.signIn(OTHER_USER);
    await app.store.dispatch(signOut());

    await app.signIn();

    expect(app.diaryApi.projects.size).toBe(1);
  });
});

describe('signing out', () => {
  test('revokes the token on the server', async () => {
    const expectedToken = app.state.session.token;

    await app.store.dispatch(signOut());
    await advanceTime();

    expect(app.server.listRequests('DELETE /auth/session')).toMatchObject([
      {token: expectedToken},
    ]);
  });

  test('does not wait for the server', async () => {
    app.server.setHandler('DELETE /auth/session', () => new Promise(() => {}));

    await app.store.dispatch(signOut());

    expect(app.state.session.user).toBeNull();
  });

  test('recovers from an unreadable keychain', async () => {
    jest
      .spyOn(app.platform.keychain, 'getCredentials')
      .mockRejectedValue(new Error('decryption failed'));
    await app.restartProcess();

    await app.store.dispatch(signOut());

    expect(app.state.session.status).toBe('ready');
  });

  test('clears the keychain while offline', async () => {
    await app.setOnline(false);

    await app.store.dispatch(signOut());

    expect(await app.platform.keychain.getCredentials()).toBeNull();
  });

  test("deletes the user's stored data", async () => {
    await app.addProject();

    await app.store.dispatch(signOut());
    await advanceTime();

    expect(await app.platform.storage.getAllKeys()).toEqual([]);
  });

  test("deletes the user's photo files", async () => {
    await app.importPhoto();

    await app.store.dispatch(signOut());

    expect(await app.platform.photoFiles.listFiles('current-user')).toEqual({});
  });

  test('clears the image cache', async () => {
    await app.platform.imageCache.prefetchImages([
      'https://api.example.com/photos/private',
    ]);

    await app.store.dispatch(signOut());

    expect(app.platform.imageCache.urls.size).toBe(0);
  });

  test('keeps no photo whose prefetch finishes afterwards', async () => {
    const {imageCache} = app.platform;
    jest.spyOn(imageCache, 'prefetchImages').mockImplementation(async urls => {
      await delay(5000);
      urls.forEach(url => imageCache.urls.add(url));
    });
    app.diaryApi.projects.set('hat', buildProject({patternPhotoId: 'chart'}));
    await app.restartProcess();

    await app.store.dispatch(signOut());
    await advanceTime(5000);

    expect(imageCache.urls.size).toBe(0);
  });

  test('keeps no photo whose import finishes afterwards', async () => {
    jest
      .spyOn(app.platform.imageResizer, 'resizeToJpeg')
      .mockImplementation(uri => delay(5000, uri));
    app.importPhoto().catch(() => {});

    await app.store.dispatch(signOut());
    await advanceTime(5000);

    expect(await app.platform.photoFiles.storage.getAllKeys()).toEqual([]);
  });

  test('aborts the upload in flight', async () => {
    const uploadFile = jest
      .spyOn(app.platform.photoUploader, 'uploadFile')
      .mockReturnValue(new Promise(() => {}));
    await app.addProject({patternPhotoId: await app.importPhoto()});

    await app.store.dispatch(signOut());

    expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('keeps a late response from reaching the next user', async () => {
    app.server.setHandler('POST /projects', () => delay(5000, buildProject()));
    await app.addProject();
    await app.store.dispatch(signOut());
    await app.signIn(OTHER_USER);

    await advanceTime(5000);

    expect(selectOwnProjects(app.state)).toEqual([]);
  });
});

test('signing in to an unreadable stored diary reports a storage error', async () => {
  await app.store.dispatch(signOut());
  app.platform.storage.values.set('v1/current-user/queue', '1:{"pending":[');

  await app.signIn();

  expect(app.state.session.status).toBe('storageError');
});

test('a token that survived a reinstall is discarded', async () => {
  app.platform.storage.values.clear();

  await app.restartProcess();

  expect(await app.platform.keychain.getCredentials()).toBeNull();
});

test('a changed time zone is sent on returning to the foreground', async () => {
  app.server.setHandler('GET /me', () => buildUser());
  app.platform.device.timeZone = 'Asia/Seoul';

  app.platform.device.moveToForeground();
  await advanceTime();

  expect(
    app.server.listRequests('PATCH /me').map(({body}) => body),
  ).toContainEqual({timeZone: 'Asia/Seoul'});
});
