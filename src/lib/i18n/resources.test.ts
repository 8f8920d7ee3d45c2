import {createI18n} from './createI18n';
import {en} from './en';
import {ko} from './ko';

const flattenResource = (resource, path = []) =>
  typeof resource === 'string'
    ? [[path.join('.'), resource]]
    : Object.entries(resource).flatMap(([key, value]) =>
        flattenResource(value, [...path, key]),
      );

// Korean has no singular form, so `_one` keys exist only in English.
const listTexts = resource =>
  flattenResource(resource).filter(([key]) => !key.endsWith('_one'));

const listKeys = resource =>
  listTexts(resource)
    .map(([key]) => key)
    .sort();

const getPlaceholdersByKey = resource =>
  Object.fromEntries(
    listTexts(resource).map(([key, text]) => [
      key,
      new Set(text.match(/{{\w+/g)),
    ]),
  );

test('Korean has the same keys as English', () => {
  expect(listKeys(ko)).toEqual(listKeys(en));
});

test('each Korean text has the placeholders of its English text', () => {
  expect(getPlaceholdersByKey(ko)).toEqual(getPlaceholdersByKey(en));
});

test('a Korean count of 1 does not fall back to English', () => {
  expect(createI18n('ko').t('knitting.rowCount', {count: 1})).toBe('1단');
});
