import notifee, {EventType} from '@notifee/react-native';

import type {PushGateway} from '../pushGateway';

export const pushGateway: PushGateway = {
  onOpen: handler =>
    notifee.onForegroundEvent(({type, detail}) => {
      const weekStart = detail.notification?.data?.weekStart;
      if (type === EventType.PRESS && typeof weekStart === 'string') {
        handler({weekStart});
      }
    }),
};
