// The entry point of the browser preview: the real app with browser stand-ins for the phone.
import '@expo/metro-runtime';

import {registerRootComponent} from 'expo';

import {PreviewApp} from './PreviewApp';
import {PreviewShell} from './PreviewShell';

const MIN_SHELL_WIDTH = 760;

registerRootComponent(
  window.innerWidth >= MIN_SHELL_WIDTH ? PreviewShell : PreviewApp,
);
