import type {TFunction} from 'i18next';

import type {ResultCount} from '../../../lib/api/generated';

/** "14 records", or "100+ records". */
export const formatResultCount = (
  t: TFunction,
  {value, isCapped}: ResultCount,
): string =>
  isCapped
    ? t('feed.search.cappedCount', {value})
    : t('feed.search.count', {count: value});
