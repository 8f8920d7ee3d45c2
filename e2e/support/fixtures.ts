import {expect, test as baseTest} from '@playwright/test';

import {Phone} from './Phone';
import {TestServer} from './TestServer';

export {expect};

/** Provides `server` and `phone`. An uncaught error in the app fails the test. */
export const previewTest = baseTest.extend({
  server: ({request}, provide) => provide(new TestServer(request)),

  phone: async ({page}, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await provide(new Phone(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Starts on an empty database, and provides `knitter`, a new account. */
export const test = previewTest.extend({
  server: async ({server}, provide) => {
    await server.postToDevRoute('reset');
    await provide(server);
  },

  knitter: [
    async ({server}, provide) => provide(await server.getAccount('wrenwool')),
    {auto: true},
  ],
});
