import {readFile} from 'node:fs/promises';

import {expect, test} from './support/fixtures';

/** Runs the job as if it were 09:00 on the Monday after the current week, in UTC. */
const generateReports = server => {
  const now = new Date();
  now.setUTCDate(now.getUTCDate() + 8 - (now.getUTCDay() || 7));
  now.setUTCHours(9, 0, 0, 0);
  return server.runCommand('generate-reports', '--now', now.toISOString());
};

// The preview shows a notification outside the app, as a phone does.
const getNotification = page =>
  page.getByRole('button', {name: /Your weekly report is ready/});

const listNotifications = async knitter =>
  (await knitter.sendRequest('GET', '/notifications')).items;

test('a week with a finished project sends a notification that opens the Finisher Fox', async ({
  phone,
  page,
  server,
  knitter,
}) => {
  await knitter.createProject({title: 'Harbour Yoke', status: 'finished'});
  await phone.launchApp(knitter);

  await generateReports(server);
  await phone.moveToForeground();
  await getNotification(page).click();

  await expect(phone.getByRole('heading', 'Finisher Fox')).toBeVisible();
  await expect(
    phone.getByText('You cast off Harbour Yoke. Take a bow.'),
  ).toBeVisible();
});

test('a displayed notification is deleted from the server', async ({
  phone,
  page,
  server,
  knitter,
}) => {
  await generateReports(server);

  await phone.launchApp(knitter);
  await getNotification(page).waitFor();

  await expect.poll(() => listNotifications(knitter)).toEqual([]);
});

test('turning the notification off in Settings stops the server from sending it', async ({
  phone,
  server,
  knitter,
}) => {
  await phone.launchApp(knitter);
  await phone.openTab('Me');
  await phone.pressButton('Settings');

  await phone.getByRole('switch', 'Weekly report notification').click();
  await expect
    .poll(() => knitter.sendRequest('GET', '/me'))
    .toMatchObject({notifyReports: false});
  await generateReports(server);

  expect(await listNotifications(knitter)).toEqual([]);
});

test('sharing the latest report produces a PNG image', async ({
  phone,
  page,
  server,
  knitter,
}) => {
  await knitter.sendRequest('PATCH', '/me', {data: {notifyReports: false}});
  await generateReports(server);
  await phone.launchApp(knitter);
  await phone.openTab('Me');
  await phone.pressButton(/Open report/);
  const download = page.waitForEvent('download');

  await phone.pressButton('Share report');
  await phone.pressButton('Share image');

  const image = await readFile(await (await download).path());
  expect(image.toString('latin1', 1, 4)).toBe('PNG');
});
