// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';

import {createInstance, type i18n} from 'i18next';

import type {Language} from '../api/generated';
import type {Device} from '../platform/types';
import {en} from './en';
import {ko} from './ko';

const resources: Record<Language, {translation: object}> = {
  en: {translation: en},
  ko: {translation: ko},
};

const isLanguage = (code: string): code is Language => code in resources;

export const getDeviceLanguage = (device: Device): Language =>
  device.getLanguageCodes().find(isLanguage) ?? 'en';

export const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, never as HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
};
