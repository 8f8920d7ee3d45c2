import {execSync} from 'node:child_process';
import path from 'node:path';

import {
  exitIfVenvIsMissing,
  PREVIEW_DIRECTORY,
  PYTHON,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from '../../dev/scripts/environment';

const API_PORT = Number(process.env.E2E_PORT ?? 8320);
export const SMTP_PORT = API_PORT + 1;

const findChromium = () => {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || true').toString().trim();
  if (!chromiumPath) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return chromiumPath;
};

exitIfVenvIsMissing();

/** The exported preview at phone size, against the real server on a temporary database. */
export const baseConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'build/test-results'),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    baseURL: `http://127.0.0.1:${API_PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `${PYTHON} -m dev.e2e_server ${API_PORT} ${SMTP_PORT} "${PREVIEW_DIRECTORY}/dist"`,
    cwd: SERVER_DIRECTORY,
    url: `http://127.0.0.1:${API_PORT}/health`,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
  },
};
