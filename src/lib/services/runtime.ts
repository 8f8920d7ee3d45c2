import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';

import {baseApi} from '../api/baseApi';
import {createI18n, getDeviceLanguage} from '../i18n/createI18n';
import type {Platform} from '../platform/types';
import {Persistor} from '../store/Persistor';
import {rootReducer, type RootState} from '../store/rootReducer';
import {
  appForegrounded,
  connectivityChanged,
  selectIsOnline,
} from '../store/syncSlice';
import type {AppDispatch, Services} from '../store/types';
import {registerNotificationListeners} from './notifications';
import {registerPersistence} from './persistence';
import {registerPhotoPrefetch} from './photoPrefetch';
import {registerFailedPhotoCleanup} from './photos';
import {registerReportCacheListeners} from './reportCache';
import {registerCounterCleanup} from './rowCounter';
import {registerSessionListeners, restoreSession} from './session';
import {registerSyncLoop} from './syncLoop';

/** Creates the store and translations. No side effect runs before `startServices`. */
export const createRuntime = (platform: Platform) => {
  const i18n = createI18n(getDeviceLanguage(platform.device));
  const services: Services = {
    platform,
    i18n,
    persistor: new Persistor(platform.storage),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks walk the whole diary on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });

  const handleConnectivityChange = (isOnline: boolean) => {
    if (isOnline !== selectIsOnline(store.getState())) {
      const {onOffline, onOnline} = baseApi.internalActions;
      store.dispatch(connectivityChanged(isOnline));
      store.dispatch(isOnline ? onOnline() : onOffline());
    }
  };

  const handleForeground = () => {
    store.dispatch(appForegrounded());
    store.dispatch(baseApi.internalActions.onFocus());
  };

  /** Restores the session and starts syncing. Returns a function that stops every service. */
  const startServices = () => {
    registerPersistence(listeners.startListening);
    registerSessionListeners(listeners.startListening);
    registerSyncLoop(listeners.startListening);
    registerPhotoPrefetch(listeners.startListening);
    registerFailedPhotoCleanup(listeners.startListening);
    registerNotificationListeners(listeners.startListening);
    registerReportCacheListeners(listeners.startListening);
    registerCounterCleanup(listeners.startListening);
    const unsubscribeFromConnectivity = platform.device.onConnectivityChange(
      handleConnectivityChange,
    );
    const unsubscribeFromForeground =
      platform.device.onForeground(handleForeground);
    void store.dispatch(restoreSession());

    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
      listeners.clearListeners();
      // Screens unmount after this function, and the reset must also clear their cache timers.
      void Promise.resolve().then(() =>
        store.dispatch(baseApi.util.resetApiState()),
      );
    };
  };

  return {store, i18n, startServices};
};

export type Runtime = ReturnType<typeof createRuntime>;
