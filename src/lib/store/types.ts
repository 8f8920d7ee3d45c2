import type {
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {i18n} from 'i18next';

import type {Platform} from '../platform/types';
import type {Persistor} from './Persistor';
import type {RootState} from './rootReducer';

/** The extra argument of thunks and listeners. */
export interface Services {
  platform: Platform;
  i18n: i18n;
  persistor: Persistor;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Services,
  UnknownAction
>;
export type StartAppListening = TypedStartListening<
  RootState,
  AppDispatch,
  Services
>;
export type AppListener = ListenerEffectAPI<RootState, AppDispatch, Services>;
