// Announces each weekly report once: from the server's notification, or else from a local trigger.
import {parseISO} from 'date-fns/parseISO';
import type {i18n as I18n} from 'i18next';

import {api, type CurrentUser} from '../api/generated';
import type {CalendarDate} from '../domain/dates';
import {
  getNextTriggerWeekStart,
  getNextWeekStart,
  getReportTime,
  getTriggerTime,
  getWeekStart,
} from '../domain/reportWeeks';
import type {PushMessage} from '../platform/pushGateway';
import type {RootState} from '../store/rootReducer';
import {selectUser} from '../store/sessionSlice';
import {
  selectStoredValue,
  storedValueChanged,
} from '../store/storedValuesSlice';
import type {AppThunk} from '../store/types';
import {commitAction} from './persistence';
import {UNCACHED, UNTRACKED} from './requests';

interface DeliveryState {
  installationToken?: string;
  isTokenUploaded?: boolean;
  /** The latest week for which this device has shown a notification. */
  announcedWeekStart?: CalendarDate;
  trigger?: {weekStart: CalendarDate; timestamp: number};
}

const DELIVERY_STATE_NAME = 'notificationDelivery';

export const selectDeliveryState = (state: RootState): DeliveryState =>
  selectStoredValue(state, DELIVERY_STATE_NAME) ?? {};

/** Stores `changes`, unless `user` has signed out in the meantime. */
export const updateDeliveryState =
  (user: CurrentUser, changes: DeliveryState): AppThunk =>
  async (dispatch, getState) => {
    if (selectUser(getState())?.id === user.id) {
      const value = {...selectDeliveryState(getState()), ...changes};
      await dispatch(
        commitAction(storedValueChanged({name: DELIVERY_STATE_NAME, value})),
      );
    }
  };

/** iOS does not report a trigger that fires in the background, so its time stands for the event. */
const getAnnouncedWeekStart = (state: RootState): CalendarDate | undefined => {
  const {announcedWeekStart, trigger} = selectDeliveryState(state);
  return trigger && trigger.timestamp <= Date.now()
    ? trigger.weekStart
    : announcedWeekStart;
};

const buildMessage = (
  i18n: I18n,
  user: CurrentUser,
  weekStart: CalendarDate,
): PushMessage => {
  const t = i18n.getFixedT(user.locale);
  return {
    weekStart,
    title: t('reports.notification.title'),
    body: t('reports.notification.body'),
    channelName: t('reports.title'),
  };
};

const announceReport =
  (user: CurrentUser, weekStart: CalendarDate): AppThunk =>
  async (dispatch, getState, {i18n, platform: {pushGateway}}) => {
    const announcedWeekStart = getAnnouncedWeekStart(getState());
    if (announcedWeekStart && announcedWeekStart >= weekStart) {
      return;
    }

    await pushGateway.send(user.id, buildMessage(i18n, user, weekStart));
    await dispatch(
      updateDeliveryState(user, {
        announcedWeekStart: weekStart,
        trigger: undefined,
      }),
    );
  };

const scheduleNextTrigger =
  (user: CurrentUser): AppThunk =>
  async (dispatch, getState, {i18n, platform: {pushGateway}}) => {
    const announcedWeekStart = getAnnouncedWeekStart(getState());
    const minWeekStart = announcedWeekStart
      ? getNextWeekStart(announcedWeekStart)
      : getWeekStart(parseISO(user.createdAt));
    const weekStart = getNextTriggerWeekStart(new Date(), minWeekStart);
    const time = getTriggerTime(weekStart);

    const message = buildMessage(i18n, user, weekStart);
    await pushGateway.schedule(user.id, message, time);
    const trigger = {weekStart, timestamp: time.getTime()};
    await dispatch(updateDeliveryState(user, {announcedWeekStart, trigger}));
  };

/** Displays and acknowledges pending notifications, and schedules the next trigger. Resolves to whether the server answered. */
export const deliverNotifications =
  (user: CurrentUser): AppThunk<boolean> =>
  async (dispatch, getState) => {
    const {data: page, isSuccess} = await dispatch(
      api.endpoints.listNotifications.initiate(undefined, UNCACHED),
    );
    if (selectUser(getState())?.id !== user.id) {
      return false;
    }

    // After a failed request, `page` is the previous response.
    for (const {id, weekStart} of isSuccess ? page.items : []) {
      dispatch(api.util.invalidateTags(['Reports']));
      await dispatch(announceReport(user, weekStart));
      await dispatch(
        api.endpoints.acknowledgeNotification.initiate(
          {notificationId: id},
          UNTRACKED,
        ),
      );
    }
    await dispatch(scheduleNextTrigger(user));
    return isSuccess;
  };

/** The system wakes the app as often as every 15 minutes, so this sends no request until a report is due. */
export const deliverDueNotifications =
  (): AppThunk => async (dispatch, getState) => {
    const user = selectUser(getState());
    const {trigger} = selectDeliveryState(getState());
    if (user && trigger && getReportTime(trigger.weekStart) <= new Date()) {
      await dispatch(deliverNotifications(user));
    }
  };
