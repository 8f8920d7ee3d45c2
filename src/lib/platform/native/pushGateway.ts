import notifee, {
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import noop from 'lodash/noop';
import once from 'lodash/once';
import BackgroundFetch from 'react-native-background-fetch';

import {lightColors} from '../../../styles/tokens';
import {BufferedEvent} from '../BufferedEvent';
import type {PushGateway, PushMessage, PushPayload} from '../pushGateway';

const CHANNEL_ID = 'weekly-report';
const BACKGROUND_FETCH_CONFIG = {
  minimumFetchInterval: 15,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

const openEvent = new BufferedEvent<PushPayload>();

const getNotificationId = ({weekStart}: PushPayload): string =>
  `report-${weekStart}`;

const buildNotification = async (
  userId: string,
  message: PushMessage,
): Promise<Notification> => ({
  id: getNotificationId(message),
  title: message.title,
  body: message.body,
  data: {weekStart: message.weekStart},
  android: {
    // Creating an existing channel updates its name, which follows the user's language.
    channelId: await notifee.createChannel({
      id: CHANNEL_ID,
      name: message.channelName,
      sound: 'default',
    }),
    smallIcon: 'ic_notification',
    color: lightColors.primary,
    // Without a pressAction, a tap does not open the app.
    pressAction: {id: 'default'},
  },
  ios: {threadId: userId, sound: 'default'},
});

const emitOpen = (notification: Notification | undefined): void => {
  const weekStart = notification?.data?.weekStart;
  if (typeof weekStart === 'string') {
    openEvent.emit({weekStart});
  }
};

const handleNotifeeEvent = async ({type, detail}: Event): Promise<void> => {
  if (type === EventType.PRESS) {
    emitOpen(detail.notification);
  }
};

// Read once, so that a remounted navigator does not open the same report again.
const emitInitialNotification = once(async () =>
  emitOpen((await notifee.getInitialNotification())?.notification),
);

/** The system penalises an app that does not finish a task, so a failed task finishes too. */
const runTask = (taskId: string, task: () => Promise<void>): Promise<void> =>
  task().finally(() => BackgroundFetch.finish(taskId));

export const pushGateway: PushGateway = {
  // The app fetches notifications with its session, so no push service needs the token.
  async register(_token, onBackgroundFetch) {
    // iOS rejects while Background App Refresh is off. Scheduled notifications still fire.
    await BackgroundFetch.configure(
      BACKGROUND_FETCH_CONFIG,
      taskId => runTask(taskId, onBackgroundFetch),
      taskId => BackgroundFetch.finish(taskId),
    ).catch(noop);
  },

  async unregister() {
    await notifee.cancelAllNotifications();
    await BackgroundFetch.stop();
  },

  async send(userId, message) {
    await notifee.cancelTriggerNotification(getNotificationId(message));
    await notifee.displayNotification(await buildNotification(userId, message));
  },

  async schedule(userId, message, time) {
    await notifee.createTriggerNotification(
      await buildNotification(userId, message),
      {type: TriggerType.TIMESTAMP, timestamp: time.getTime()},
    );
  },

  onOpen(handler) {
    void emitInitialNotification();
    return openEvent.subscribe(handler);
  },
};

/**
 * Registers the handlers that must exist before React mounts. Android runs `headlessTask`
 * instead of `onBackgroundFetch` after the app was closed.
 */
export const registerPushHandlers = (
  headlessTask: () => Promise<void>,
): void => {
  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, headlessTask),
  );
};
