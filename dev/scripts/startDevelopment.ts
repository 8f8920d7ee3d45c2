// `npm run dev`: prepares the database, then runs the API, the worker, Metro and the preview.
import {spawnSync} from 'node:child_process';

import concurrently from 'concurrently';

import {
  exitIfVenvIsMissing,
  EXPO_ENVIRONMENT,
  PREVIEW_DIRECTORY,
  PYTHON,
  SERVER_DIRECTORY,
} from './environment';

const {
  API_PORT = '8310',
  PREVIEW_PORT = '8311',
  METRO_PORT = '8081',
} = process.env;
const apiUrl = `http://localhost:${API_PORT}`;

exitIfVenvIsMissing();
const {status} = spawnSync(PYTHON, ['-m', 'dev', 'prepare'], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
if (status !== 0) {
  process.exit(1);
}

console.info(
  `\nPreview  http://localhost:${PREVIEW_PORT}\nAPI      ${apiUrl}\nMetro    http://localhost:${METRO_PORT}\n`,
);

concurrently(
  [
    {
      name: 'api',
      command: `${PYTHON} -m dev api`,
      cwd: SERVER_DIRECTORY,
      env: {API_PORT},
    },
    {name: 'worker', command: `${PYTHON} -m dev worker`, cwd: SERVER_DIRECTORY},
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
      cwd: PREVIEW_DIRECTORY,
      env: {...EXPO_ENVIRONMENT, BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl},
    },
  ],
  {killOthersOn: ['failure'], prefixColors: ['auto']},
).result.catch(() => process.exit(1));
