import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Language} from '../api/generated';
import {createFormatters, type Formatters} from '../i18n/formatters';

export const useFormatters = (): Formatters => {
  const {t, i18n} = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => createFormatters(t, language), [language, t]);
};
