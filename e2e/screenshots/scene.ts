import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {createInstance} from 'i18next';

import {ROOT_DIRECTORY} from '../../dev/scripts/environment';
import {en} from '../../src/lib/i18n/en';
import {ko} from '../../src/lib/i18n/ko';
import {expect, previewTest} from '../support/fixtures';

const SAFE_AREA_INSETS = {top: 47, bottom: 34};
// Covers the photo requests of a new screen, and then their fade-in.
const SETTLE_DELAY_MS = 350;

const listSeriousViolations = async page => {
  const {violations} = await new AxeBuilder({page})
    .options({iframes: false, resultTypes: ['violations']})
    // The unnamed dialog is the browser's wrapper around a sheet's Modal; a phone has no such element.
    .disableRules('aria-dialog-name')
    // That wrapper loses its role, but keeps aria-modal, while another sheet covers it.
    .exclude('[aria-modal="true"]:not([role="dialog"])')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(
      ({id, nodes}) =>
        `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
};

/**
 * A scene walks to screens of the seeded app and captures them, in each theme and language.
 * Scenes share one database, so a scene that writes uses an account of its own.
 */
export const scene = previewTest.extend({
  language: ({locale}, provide) => provide(locale.slice(0, 2)),

  t: async ({language}, provide) => {
    const resources = {en: {translation: en}, ko: {translation: ko}};
    await provide(
      await createInstance().init({
        resources,
        lng: language,
        interpolation: {escapeValue: false},
      }),
    );
  },

  phone: async ({phone, page, language}, provide) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });

    // The seeded accounts are shared, so the language is set on the device's copy of the profile.
    await page.route('/me', async route => {
      const response = await route.fetch();
      await route.fulfill(
        response.status() === 200
          ? {json: {...(await response.json()), locale: language}}
          : {response},
      );
    });
    phone.profileOverrides = {locale: language};

    await provide(phone);
    await page.unrouteAll({behavior: 'ignoreErrors'});
  },

  /** Saves build/screenshots/<name>.<variant>.png, and fails the scene on a serious axe violation. */
  captureScreen: async ({page}, provide, testInfo) => {
    const photoRequests = new Set();
    page.on(
      'request',
      request =>
        request.url().includes('/photos/') && photoRequests.add(request),
    );
    page.on('requestfinished', request => photoRequests.delete(request));
    page.on('requestfailed', request => photoRequests.delete(request));
    page.on('domcontentloaded', () => photoRequests.clear());

    await provide(async name => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await expect.poll(() => photoRequests.size).toBe(0);
      await page.waitForTimeout(SETTLE_DELAY_MS);

      const fileName = `${name}.${testInfo.project.name}.png`;
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'build/screenshots', fileName),
      });
      expect
        .soft(await listSeriousViolations(page), `axe scan of ${name}`)
        .toEqual([]);
    });
  },
});

/** Returns `length` characters of running text, for a field at its limit. */
export const buildLongText = (language, length) =>
  ''.padEnd(
    length - 1,
    language === 'ko'
      ? '할머니께 드릴 포근한 꽈배기무늬 알파카 카디건 '
      : 'Wonderfully warm hand-dyed merino cardigan ',
  ) + '!';
