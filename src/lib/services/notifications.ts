// Keeps the device registered for notifications while the user and the system both allow them.
import {isAnyOf} from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import {v4 as createUuid} from 'uuid';

import {api, type CurrentUser} from '../api/generated';
import {type RootState, sessionStarted} from '../store/rootReducer';
import {selectUser} from '../store/sessionSlice';
import {selectStoredValue} from '../store/storedValuesSlice';
import {appForegrounded, connectivityChanged} from '../store/syncSlice';
import type {AppThunk, StartAppListening} from '../store/types';
import {
  deliverDueNotifications,
  deliverNotifications,
  selectDeliveryState,
  updateDeliveryState,
} from './notificationDelivery';
import {UNTRACKED} from './requests';

/** The name of the stored value that is true once the user has answered the system's prompt. */
export const HAS_PROMPTED_NAME = 'hasPromptedForNotifications';

const isSyncAction = isAnyOf(
  sessionStarted,
  appForegrounded,
  connectivityChanged,
);

const PREFERENCE_SELECTORS: ((state: RootState) => unknown)[] = [
  state => selectUser(state)?.notifyReports,
  state => selectUser(state)?.locale,
  state => selectStoredValue(state, HAS_PROMPTED_NAME),
];

const uploadToken =
  (user: CurrentUser, pushToken: string): AppThunk =>
  async dispatch => {
    const {error} = await dispatch(
      api.endpoints.updateProfile.initiate(
        {userUpdateRequest: {pushToken}},
        UNTRACKED,
      ),
    );
    await dispatch(updateDeliveryState(user, {isTokenUploaded: !error}));
  };

const startDelivery =
  (user: CurrentUser, onBackgroundFetch: () => Promise<void>): AppThunk =>
  async (dispatch, getState, {platform: {pushGateway}}) => {
    const {installationToken = createUuid(), isTokenUploaded} =
      selectDeliveryState(getState());
    await pushGateway.register(installationToken, onBackgroundFetch);
    await dispatch(updateDeliveryState(user, {installationToken}));

    const isServerReachable = await dispatch(deliverNotifications(user));
    if (isServerReachable && !isTokenUploaded) {
      await dispatch(uploadToken(user, installationToken));
    }
  };

const syncRegistration =
  (onBackgroundFetch: () => Promise<void>): AppThunk =>
  async (dispatch, getState, {platform: {permissions, pushGateway}}) => {
    const permission = await permissions.checkNotifications();
    const user = selectUser(getState());
    if (user?.notifyReports && permission === 'granted') {
      await dispatch(startDelivery(user, onBackgroundFetch));
      return;
    }

    await pushGateway.unregister();
    if (user) {
      await dispatch(updateDeliveryState(user, {trigger: undefined}));
    }
  };

export const registerNotificationListeners = (
  startListening: StartAppListening,
): void => {
  // Overlapping runs would both display the notification that they fetched.
  let previousRun = Promise.resolve();
  const runSerially = (task: () => Promise<void>): Promise<void> => {
    const run = previousRun.then(task);
    previousRun = run.catch(noop);
    return run;
  };

  startListening({
    predicate: (action, state, previousState) =>
      isSyncAction(action) ||
      PREFERENCE_SELECTORS.some(
        select => select(state) !== select(previousState),
      ),
    effect: (_action, {dispatch}) => {
      const handleBackgroundFetch = () =>
        runSerially(() => dispatch(deliverDueNotifications()));
      return runSerially(() =>
        dispatch(syncRegistration(handleBackgroundFetch)),
      );
    },
  });
};
