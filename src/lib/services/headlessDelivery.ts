import {api} from '../api/generated';
import type {Platform} from '../platform/types';
import {deliverDueNotifications} from './notificationDelivery';
import {createRuntime} from './runtime';
import {restoreSession} from './session';

/** Delivers notifications while the app is closed. It starts no screens and no other service. */
export const runHeadlessDelivery = async (
  platform: Platform,
): Promise<void> => {
  const {store} = createRuntime(platform);
  await store.dispatch(restoreSession());
  await store.dispatch(deliverDueNotifications());
  // Cancels the cache's expiry timers, which would keep this store in memory.
  store.dispatch(api.util.resetApiState());
};
