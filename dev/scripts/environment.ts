import {existsSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
/** Relative to SERVER_DIRECTORY. */
export const PYTHON = '.venv/bin/python';

/** Keeps Expo CLI from contacting Expo's services or downloading its developer tools. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const exitIfVenvIsMissing = (): void => {
  if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON))) {
    console.error(
      "The server's packages are missing: run python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock",
    );
    process.exit(1);
  }
};
