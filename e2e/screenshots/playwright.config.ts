import {defineConfig} from '@playwright/test';

import {baseConfig} from '../support/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.scenes.ts',
  globalSetup: './seedDatabase.ts',
  fullyParallel: true,
  workers: 2,
  use: {deviceScaleFactor: 2},
  projects: [
    {name: 'light', use: {colorScheme: 'light'}},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {
      name: 'korean',
      use: {locale: 'ko-KR', viewport: {width: 320, height: 693}},
    },
  ],
});
