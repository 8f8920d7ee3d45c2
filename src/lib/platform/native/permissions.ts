import {Platform} from 'react-native';
import {
  checkNotifications,
  type NotificationsResponse,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type {NotificationPermission, Permissions} from '../types';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

// Below API level 33, only the system settings can turn notifications back on.
const HAS_NOTIFICATION_PROMPT =
  Platform.OS !== 'android' || Platform.Version >= 33;

const toNotificationPermission = ({
  status,
}: NotificationsResponse): NotificationPermission => {
  if (status === 'granted') {
    return 'granted';
  }
  return status === 'denied' && HAS_NOTIFICATION_PROMPT
    ? 'requestable'
    : 'blocked';
};

export const permissions: Permissions = {
  async requestCamera() {
    const status = await request(CAMERA_PERMISSION);
    if (status === 'unavailable') {
      throw new Error(`${CAMERA_PERMISSION} is unavailable on this device`);
    }
    return status === 'granted';
  },

  checkNotifications: () => checkNotifications().then(toNotificationPermission),

  requestNotifications: () =>
    requestNotifications(['alert', 'sound']).then(toNotificationPermission),

  openSettings: () => openSettings('application'),
};
