import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {
  setLocalTime,
  startNotificationApp,
} from '../../../dev/testing/notificationApp';
import {runHeadlessDelivery} from './headlessDelivery';

describe('a notification on the server', () => {
  test('is displayed when the app returns to the foreground', async () => {
    const {pushGateway, writeNotification, moveToForeground} =
      await startNotificationApp();
    writeNotification();

    await moveToForeground();

    expect(pushGateway.sentMessages).toMatchObject([
      {
        userId: 'notified-user',
        weekStart: '2027-01-04',
        title: 'Your weekly report is ready',
      },
    ]);
  });

  test('is displayed when the app starts', async () => {
    const {app, pushGateway, writeNotification} = await startNotificationApp();
    writeNotification();

    await app.restartProcess();

    expect(pushGateway.sentMessages).toHaveLength(1);
  });

  test('is displayed by a background fetch', async () => {
    const {pushGateway, writeNotification} = await startNotificationApp();
    writeNotification();

    await pushGateway.triggerBackgroundFetch();

    expect(pushGateway.sentMessages).toHaveLength(1);
  });

  test("is displayed in the user's language while the app is closed", async () => {
    const {app, pushGateway, writeNotification} = await startNotificationApp({
      locale: 'ko',
    });
    app.stopServices();
    writeNotification();

    await runHeadlessDelivery(app.platform);

    expect(pushGateway.sentMessages).toMatchObject([
      {title: '주간 리포트가 도착했어요'},
    ]);
  });

  test('is acknowledged', async () => {
    const {app, writeNotification, moveToForeground} =
      await startNotificationApp();
    writeNotification();

    await moveToForeground();

    expect(
      app.server.listRequests('DELETE /notifications/notification-1'),
    ).toHaveLength(1);
  });

  test('is displayed once if its acknowledgement fails', async () => {
    const {app, pushGateway, writeNotification, moveToForeground} =
      await startNotificationApp();
    app.server.setHandler('DELETE /notifications/:id', () =>
      buildErrorResponse(503),
    );
    writeNotification();
    await moveToForeground();

    await app.restartProcess();

    expect(pushGateway.sentMessages).toHaveLength(1);
  });

  test('is displayed once if a background fetch overlaps the foreground event', async () => {
    const {pushGateway, writeNotification, moveToForeground} =
      await startNotificationApp();
    writeNotification();

    await Promise.all([
      pushGateway.triggerBackgroundFetch(),
      moveToForeground(),
    ]);

    expect(pushGateway.sentMessages).toHaveLength(1);
  });

  test("replaces its week's trigger with the next week's", async () => {
    const {pushGateway, writeNotification, moveToForeground} =
      await startNotificationApp();
    writeNotification();

    await moveToForeground();

    expect(pushGateway.scheduledMessages).toMatchObject([
      {weekStart: '2027-01-11'},
    ]);
  });

  test('is acknowledged without display after the trigger has fired', async () => {
    const {app, pushGateway, writeNotification, moveToForeground} =
      await startNotificationApp();
    writeNotification('2027-01-11T10:00');

    await moveToForeground();

    expect(pushGateway.sentMessages).toEqual([]);
    expect(app.server.listRequests('DELETE /notifications/:id')).toHaveLength(
      1,
    );
  });

  test('is not displayed after a trigger that fired while offline', async () => {
    const {app, pushGateway, writeNotification, moveToForeground} =
      await startNotificationApp();
    await app.setOnline(false);
    writeNotification('2027-01-11T11:00');
    await moveToForeground();

    await app.setOnline(true);

    expect(pushGateway.sentMessages).toEqual([]);
  });
});

describe('the local trigger', () => {
  test('is scheduled for next Monday at 10:00', async () => {
    const {pushGateway} = await startNotificationApp();

    expect(pushGateway.scheduledMessages).toMatchObject([
      {weekStart: '2027-01-04', time: new Date('2027-01-11T10:00')},
    ]);
  });

  test('keeps its week on Monday morning while the report is late', async () => {
    const {pushGateway, moveToForeground} = await startNotificationApp();
    setLocalTime('2027-01-11T09:59');

    await moveToForeground();

    expect(pushGateway.scheduledMessages).toMatchObject([
      {weekStart: '2027-01-04'},
    ]);
  });

  test('is renewed while offline', async () => {
    const {app, pushGateway} = await startNotificationApp();
    setLocalTime('2027-01-12T08:00');

    await app.setOnline(false);

    expect(pushGateway.scheduledMessages.at(-1).weekStart).toBe('2027-01-11');
  });
});

test('a background fetch sends no request before a report is due', async () => {
  const {app, pushGateway} = await startNotificationApp();
  const expectedRequestCount = app.server.requests.length;
  setLocalTime('2027-01-11T08:59');

  await pushGateway.triggerBackgroundFetch();

  expect(app.server.requests).toHaveLength(expectedRequestCount);
});
