import {useTranslation} from 'react-i18next';

import type {ArticleSummary} from '../../lib/api/generated';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {joinDetails} from '../../lib/i18n/formatters';

/** Returns, for example, "7 Jan · 6 min read". */
export const useArticleDetails = ({
  publishedAt,
  readingMinutes,
}: ArticleSummary): string => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();

  return joinDetails([
    publishedAt && formatShortDate(publishedAt),
    t('articles.readingTime', {minutes: readingMinutes}),
  ]);
};
