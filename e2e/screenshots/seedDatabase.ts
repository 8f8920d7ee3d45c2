import {request} from '@playwright/test';

import {baseConfig} from '../support/baseConfig';
import {TestServer} from '../support/TestServer';

export default async function seedDatabase() {
  const context = await request.newContext({baseURL: baseConfig.use.baseURL});
  await new TestServer(context).postToDevRoute('seed');
}
