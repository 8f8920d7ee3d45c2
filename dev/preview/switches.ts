// The phone's simulated state. It lives in localStorage, which the shell and the app's frame share.

export const SWITCH_LABELS = {
  isOffline: 'Offline',
  isCameraDenied: 'Camera denied',
  isNotificationPromptPending: 'Notifications not asked yet',
  areNotificationsDenied: 'Notifications denied',
  areUploadsFailing: 'Photo uploads fail',
};

export type SwitchName = keyof typeof SWITCH_LABELS;

export const isSwitchOn = (name: SwitchName): boolean =>
  window.localStorage.getItem(name) === 'true';

export const setSwitch = (name: SwitchName, isOn: boolean): void =>
  window.localStorage.setItem(name, String(isOn));
