import NetInfo from '@react-native-community/netinfo';
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';
import {AppState, Linking} from 'react-native';
import {getBuildNumber, getVersion} from 'react-native-device-info';
import {getLocales, getTimeZone} from 'react-native-localize';

import type {Device} from '../types';

// By default, NetInfo on iOS sends a request to a Google server every minute.
NetInfo.configure({reachabilityShouldRun: () => false});

const onForeground: Device['onForeground'] = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};

const onConnectivityChange: Device['onConnectivityChange'] = listener => {
  // `isConnected` is null while the state is unknown, and requests should then be attempted.
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({isConnected}) =>
    listener(isConnected ?? true),
  );
  // iOS does not report a change that happened while the app was suspended.
  const unsubscribeFromForeground = onForeground(NetInfo.refresh);

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromForeground();
  };
};

export const device: Device = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getTimeZone,
  getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
  onConnectivityChange,
  onForeground,
  openUrl: url => Linking.openURL(url),

  playHapticTap() {
    void impactAsync(ImpactFeedbackStyle.Light);
  },

  keepScreenAwake() {
    const tag = uniqueId('keepScreenAwake');
    void activateKeepAwakeAsync(tag);
    return () => {
      void deactivateKeepAwake(tag);
    };
  },
};
