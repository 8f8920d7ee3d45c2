import {useEffect, useState} from 'react';

import {useStoredValue} from '../../../lib/hooks/useStoredValue';
import {usePlatform} from '../../../lib/platform/PlatformContext';
import type {NotificationPermission} from '../../../lib/platform/types';
import {HAS_PROMPTED_NAME} from '../../../lib/services/notifications';

interface NotificationPermissionState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  requestPermission: () => Promise<void>;
}

/** Reads the system's permission again on each return to the app, such as from the system settings. */
export const useNotificationPermission = (): NotificationPermissionState => {
  const {device, permissions} = usePlatform();
  const [hasPrompted, setHasPrompted] =
    useStoredValue<boolean>(HAS_PROMPTED_NAME);
  const [permission, setPermission] = useState<NotificationPermission | null>(
    null,
  );

  useEffect(() => {
    const checkPermission = async () => {
      const status = await permissions.checkNotifications();
      // Android reports a refused permission as requestable, even when it shows no further prompt.
      setPermission(hasPrompted && status !== 'granted' ? 'blocked' : status);
    };

    void checkPermission();
    return device.onForeground(checkPermission);
  }, [device, hasPrompted, permissions]);

  const requestPermission = async () => {
    await permissions.requestNotifications();
    setHasPrompted(true);
  };

  return {permission, requestPermission};
};
