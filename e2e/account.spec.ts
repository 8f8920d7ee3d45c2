import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {PYTHON, SERVER_DIRECTORY} from '../dev/scripts/environment';
import {expect, test} from './support/fixtures';

const openSettings = async (phone, account) => {
  await phone.launchApp(account);
  await phone.openTab('Me');
  await phone.pressButton('Settings');
};

const deleteAccount = async (phone, account) => {
  await openSettings(phone, account);
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete everything');
  await phone.getByText(/Your account is deleted/).waitFor();
};

const selectKorean = async phone => {
  await phone.pressButton(/^Language/);
  await phone.getByRole('radio', '한국어').click();
  await phone.getByRole('heading', '설정').waitFor();
};

test('deleting the account removes its projects from the feed and ends its session', async ({
  phone,
  server,
  knitter,
}) => {
  const otherKnitter = await server.getAccount();
  await otherKnitter.createProject({title: 'Moss Cowl', visibility: 'public'});
  await knitter.createProject({title: 'Cable Hat', visibility: 'public'});

  await deleteAccount(phone, knitter);
  await phone.pressButton('Look around first');
  await phone.openTab('Feed');

  await expect(phone.getByText('Moss Cowl')).toBeVisible();
  await expect(phone.getByText('Cable Hat')).toBeHidden();
  await expect(knitter.listProjects()).rejects.toThrow('401');
});

test('a phone with the session of a deleted account is signed out', async ({
  phone,
  knitter,
}) => {
  await knitter.sendRequest('DELETE', '/me');

  await phone.launchApp(knitter);

  await expect(phone.getByText(/You were signed out/)).toBeVisible();
});

test('the export is a ZIP with the diary and its photos', async ({
  phone,
  page,
  knitter,
}, testInfo) => {
  const photo = await knitter.uploadPhoto();
  await knitter.createStep(await knitter.createProject(), {
    note: 'Cast on',
    photoIds: [photo.id],
  });
  const outputDirectory = testInfo.outputPath('export');
  await openSettings(phone, knitter);

  const download = page.waitForEvent('download');
  await phone.pressButton('Export my diary');
  await phone.pressButton('Download ZIP file');
  const archivePath = await (await download).path();
  execFileSync(path.join(SERVER_DIRECTORY, PYTHON), [
    '-m',
    'zipfile',
    '--extract',
    archivePath,
    outputDirectory,
  ]);

  const diary = JSON.parse(
    readFileSync(path.join(outputDirectory, 'diary.json')),
  );
  expect(diary.steps).toMatchObject([{note: 'Cast on', photoIds: [photo.id]}]);
  expect(readdirSync(path.join(outputDirectory, 'photos'))).toEqual([
    `${photo.id}.jpg`,
  ]);
});

test('a chosen language is saved in the account', async ({phone, knitter}) => {
  await openSettings(phone, knitter);

  await selectKorean(phone);

  expect(await knitter.sendRequest('GET', '/me')).toMatchObject({locale: 'ko'});
});

test('a chosen language is still active after a restart', async ({
  phone,
  knitter,
}) => {
  await openSettings(phone, knitter);
  await selectKorean(phone);

  await phone.launchApp();

  await expect(phone.getByRole('tab', '피드')).toBeVisible();
});

test("unblocking returns a knitter's projects to the feed", async ({
  phone,
  server,
  knitter,
}) => {
  const otherKnitter = await server.getAccount();
  await otherKnitter.createProject({title: 'Moss Cowl', visibility: 'public'});
  await knitter.sendRequest('PUT', `/blocks/${otherKnitter.session.user.id}`);
  await phone.launchApp(knitter);
  await phone.openTab('Feed');

  await phone.openTab('Me');
  await phone.pressButton('Settings');
  await phone.pressButton('Blocked knitters');
  await phone.pressButton('Unblock');
  await phone.getByText('Nobody is blocked').waitFor();
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.openTab('Feed');

  await expect(phone.getByText('Moss Cowl')).toBeVisible();
});
