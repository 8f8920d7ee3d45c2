import {advanceTime} from '../../../dev/testing/HeadlessApp';
import {startNotificationApp} from '../../../dev/testing/notificationApp';
import {api} from '../api/generated';
import {signOut} from './session';

const updateProfile = async (app, userUpdateRequest) => {
  await app.store.dispatch(
    api.endpoints.updateProfile.initiate({userUpdateRequest}),
  );
  await advanceTime();
};

test('uploads the registered token once', async () => {
  const {app, pushGateway} = await startNotificationApp();

  await app.restartProcess();

  expect(app.server.listRequests('PATCH /me')).toMatchObject([
    {body: {pushToken: pushGateway.token}},
  ]);
});

test('turning the notification off cancels the trigger', async () => {
  const {app, pushGateway} = await startNotificationApp();

  await updateProfile(app, {notifyReports: false});

  expect(pushGateway.scheduledMessages).toEqual([]);
});

test('turning the notification on schedules the trigger', async () => {
  const {app, pushGateway} = await startNotificationApp({notifyReports: false});

  await updateProfile(app, {notifyReports: true});

  expect(pushGateway.scheduledMessages).toHaveLength(1);
});

test('a change of language translates the trigger', async () => {
  const {app, pushGateway} = await startNotificationApp();

  await updateProfile(app, {locale: 'ko'});

  expect(pushGateway.scheduledMessages).toMatchObject([
    {title: '주간 리포트가 도착했어요'},
  ]);
});

test('signing out unregisters the device', async () => {
  const {app, pushGateway} = await startNotificationApp();

  await app.store.dispatch(signOut());
  await advanceTime();

  expect(pushGateway).toMatchObject({token: null, scheduledMessages: []});
});

test('a device without permission leaves the notification for other devices', async () => {
  const {app, writeNotification, moveToForeground} =
    await startNotificationApp();
  app.platform.permissions.notificationPermission = 'blocked';
  writeNotification();

  await moveToForeground();

  expect(app.server.listRequests('DELETE /notifications/:id')).toEqual([]);
});
