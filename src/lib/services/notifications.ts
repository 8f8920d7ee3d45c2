import type {StartAppListening} from '../store/types';

export const registerNotificationListeners = (
  _startListening: StartAppListening,
): void => {};
