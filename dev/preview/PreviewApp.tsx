import {loadAsync as loadFonts} from 'expo-font';
import {useEffect, useState} from 'react';

import {App} from '../../src/App';
import type {Platform} from '../../src/lib/platform/types';
import {storeSession} from '../../src/lib/services/session';
import {createPreviewPlatform} from './createPreviewPlatform';
import {FONT_FILES} from './fontFiles';

const DEEP_LINK_PATH = /^\/(project|article|report)\//;

const preparePlatform = async (): Promise<Platform> => {
  const platform = createPreviewPlatform();
  const {pathname, searchParams} = new URL(window.location.href);

  // Browser tests pass a session instead of signing in through the screens.
  const session = searchParams.get('session');
  if (session) {
    await storeSession(platform, JSON.parse(session));
  }

  // A page load is a cold start: it opens a deep link, or else the first tab.
  window.history.replaceState(
    null,
    '',
    DEEP_LINK_PATH.test(pathname) ? pathname : '/',
  );
  await loadFonts(FONT_FILES);
  return platform;
};

export const PreviewApp = () => {
  const [platform, setPlatform] = useState<Platform>();

  useEffect(() => {
    void preparePlatform().then(setPlatform);
  }, []);

  return platform ? <App platform={platform} /> : null;
};
