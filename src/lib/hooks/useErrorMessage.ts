import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {toApiError} from '../api/errors';
import errorTexts from '../i18n/en/errors.json';

const isTranslatedCode = (code: string): code is keyof typeof errorTexts =>
  code in errorTexts;

/** Returns a function that explains a failed request in the user's language. */
export const useErrorMessage = (): ((error: unknown) => string) => {
  const {t} = useTranslation();

  return useCallback(
    error => {
      const {code, retryAfterMs} = toApiError(error);
      const minutes = Math.ceil((retryAfterMs ?? 1) / 60_000);
      return t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`, {
        minutes,
      });
    },
    [t],
  );
};
