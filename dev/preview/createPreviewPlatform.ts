import type {
  NotificationPermission,
  Platform,
} from '../../src/lib/platform/types';
import {FakeDevice} from '../fakes/FakeDevice';
import {FakeImageCache} from '../fakes/FakeImageCache';
import {FakeKeychain} from '../fakes/FakeKeychain';
import {FakePermissions} from '../fakes/FakePermissions';
import {FakePhotoFiles} from '../fakes/FakePhotoFiles';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserHtmlView} from './BrowserHtmlView';
import {imageResizer, photoPicker, photoUploader} from './browserPhotos';
import {BrowserPushGateway} from './BrowserPushGateway';
import {sharing} from './browserSharing';
import {createBrowserStorage} from './browserStorage';
import {DEVELOPMENT_API_URL, fetchInbox} from './developmentApi';
import {
  removeNotificationBanners,
  showNotificationBanner,
} from './notificationBanner';
import {isSwitchOn} from './switches';

class BrowserDevice extends FakeDevice {
  languageCodes = navigator.languages.map(tag => tag.replace(/-.*/, ''));
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async openUrl(url: string): Promise<void> {
    window.open(url, '_blank', 'noopener');
  }
}

const getNotificationPermission = (): NotificationPermission => {
  if (isSwitchOn('areNotificationsDenied')) {
    return 'blocked';
  }
  return isSwitchOn('isNotificationPromptPending') ? 'requestable' : 'granted';
};

const assertOnline = (): void => {
  if (isSwitchOn('isOffline')) {
    throw new TypeError('the isOffline switch is on');
  }
};

/** Shows the sign-in mail as a banner, from the request of a code until its use. */
const updateMailBanner = async (response: Response): Promise<void> => {
  if (response.ok && response.url.endsWith('/auth/code')) {
    (await fetchInbox()).mails.forEach(mail =>
      showNotificationBanner('Mail', mail.subject),
    );
  }
  if (response.ok && response.url.endsWith('/auth/verify')) {
    removeNotificationBanners();
  }
};

export const createPreviewPlatform = (): Platform => {
  const device = new BrowserDevice();
  const permissions = new FakePermissions();

  const applySwitches = () => {
    device.setOnline(navigator.onLine && !isSwitchOn('isOffline'));
    permissions.isCameraGranted = !isSwitchOn('isCameraDenied');
    permissions.notificationPermission = getNotificationPermission();
  };
  applySwitches();
  ['storage', 'online', 'offline'].forEach(eventName =>
    window.addEventListener(eventName, applySwitches),
  );
  document.addEventListener(
    'visibilitychange',
    () => !document.hidden && device.moveToForeground(),
  );

  return {
    apiUrl: DEVELOPMENT_API_URL ?? window.location.origin,
    async fetch(request) {
      assertOnline();
      const response = await fetch(request);
      await updateMailBanner(response);
      return response;
    },
    photoUploader: {
      async uploadFile(request) {
        assertOnline();
        return photoUploader.uploadFile(request);
      },
    },
    storage: createBrowserStorage('storage'),
    keychain: new FakeKeychain(createBrowserStorage('keychain')),
    photoFiles: new FakePhotoFiles(createBrowserStorage('photos')),
    device,
    permissions,
    photoPicker,
    imageResizer,
    imageCache: new FakeImageCache(),
    sharing,
    pushGateway: new BrowserPushGateway(),
    DatePicker: BrowserDatePicker,
    HtmlView: BrowserHtmlView,
  };
};
