import {jest} from '@jest/globals';

import type {
  CurrentUser,
  NotificationResponse,
} from '../../src/lib/api/generated';
import {buildPage, buildUser} from './exampleData';
import {advanceTime, startHeadlessApp} from './HeadlessApp';

/** Sets the clock to `localTime`, such as `2027-01-11T09:00`, in the device's time zone. */
export const setLocalTime = (localTime: string): void =>
  jest.setSystemTime(new Date(localTime));

/** Signs a user in on Wednesday, 6 January 2027, against in-memory notification and profile routes. */
export const startNotificationApp = async (
  fields: Partial<CurrentUser> = {},
) => {
  const app = await startHeadlessApp();
  const {device, pushGateway, server} = app.platform;
  let user = buildUser({id: 'notified-user', ...fields});
  let notifications: NotificationResponse[] = [];

  server.setHandler('GET /me', () => user);
  server.setHandler('PATCH /me', ({body}) => {
    user = {...user, ...(body as object)};
    return user;
  });
  server.setHandler('GET /notifications', () => buildPage(notifications));
  server.setHandler('DELETE /notifications/:id', () => {
    notifications = [];
  });
  await pushGateway.unregister();
  setLocalTime('2027-01-06T12:00');
  await app.signIn(user);

  return {
    app,
    pushGateway,
    /** Does what the server's job does for the week of 4 January, and sets the clock. */
    writeNotification(localTime = '2027-01-11T09:05') {
      setLocalTime(localTime);
      notifications = [
        {id: 'notification-1', weekStart: '2027-01-04', createdAt: localTime},
      ];
    },
    async moveToForeground() {
      device.moveToForeground();
      await advanceTime();
    },
  };
};
