// Builds the static preview that the browser tests' server serves.
import {execFileSync} from 'node:child_process';

import {EXPO_ENVIRONMENT, PREVIEW_DIRECTORY} from './environment';

execFileSync(
  'expo',
  ['export', '--platform', 'web', '--output-dir', 'dist', '--no-minify'],
  {
    cwd: PREVIEW_DIRECTORY,
    env: {...process.env, ...EXPO_ENVIRONMENT},
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
