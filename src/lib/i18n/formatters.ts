import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {enGB} from 'date-fns/locale/en-GB';
import {ko} from 'date-fns/locale/ko';
import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';
import compact from 'lodash/compact';

import type {Language} from '../api/generated';
import type {Needle, Yarn} from '../domain/diary';
import {getUsSize} from '../domain/needleSizes';
import type common from './en/common.json';

const DATE_LOCALES = {en: enGB, ko};
// Within this distance a date is unambiguous without its year.
const MAX_YEARLESS_DAY_COUNT = 180;

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (
  parts: (string | false | null | undefined)[],
): string => compact(parts).join(' · ');

export const formatYarnName = (yarn: Pick<Yarn, 'brand' | 'line'>): string =>
  compact([yarn.brand, yarn.line]).join(' ');

const countDaysAgo = (isoDate: string): number =>
  differenceInCalendarDays(new Date(), parseISO(isoDate));

const isYearImplied = (isoDate: string): boolean =>
  isThisYear(parseISO(isoDate)) ||
  Math.abs(countDaysAgo(isoDate)) <= MAX_YEARLESS_DAY_COUNT;

/** Each `isoDate` is a calendar date, or a timestamp that is shown in the device's time zone. */
export const createFormatters = (t: TFunction, language: Language) => {
  const formatDate = (
    isoDate: string,
    style: keyof typeof common.dateFormats,
  ): string =>
    format(parseISO(isoDate), t(`common.dateFormats.${style}`), {
      locale: DATE_LOCALES[language],
    });

  /** "18 Dec", or "18 Dec 2024". */
  const formatShortDate = (isoDate: string): string =>
    formatDate(isoDate, isYearImplied(isoDate) ? 'dayMonth' : 'dayMonthYear');

  /** "Today", "Yesterday", "Tue 5 Jan" or "5 Jan 2024". */
  const formatDay = (isoDate: string): string => {
    const dayCount = countDaysAgo(isoDate);
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'common.today' : 'common.yesterday');
    }
    return formatDate(
      isoDate,
      isYearImplied(isoDate) ? 'weekdayDayMonth' : 'dayMonthYear',
    );
  };

  /** "Just now", "5 min ago", "2 h ago", "Yesterday" or "3 Jan". */
  const formatRelativeTime = (timestamp: string): string => {
    const minuteCount = differenceInMinutes(new Date(), parseISO(timestamp));
    if (minuteCount < 1) {
      return t('common.justNow');
    }
    if (minuteCount < 60) {
      return t('common.minutesAgo', {minutes: minuteCount});
    }
    if (minuteCount < 24 * 60) {
      return t('common.hoursAgo', {hours: Math.floor(minuteCount / 60)});
    }
    return countDaysAgo(timestamp) === 1
      ? t('common.yesterday')
      : formatShortDate(timestamp);
  };

  const formatNumber = (value: number): string => t('common.number', {value});

  const formatNeedle = (needle: Needle): string =>
    t(`knitting.needle.${needle.type}`, {size: needle.sizeMm});

  const formatUsSize = (needle: Needle): string | undefined => {
    const size = getUsSize(needle);
    return size ? t('knitting.usSize', {size}) : undefined;
  };

  /** "Matisse Blue · Blue · Worsted · 1.5 skeins · Lot 0412". */
  const formatYarnDetails = (yarn: Yarn): string =>
    joinDetails([
      yarn.colorName,
      t(`knitting.colorFamily.${yarn.colorFamily}`),
      t(`knitting.weight.${yarn.weight}`),
      yarn.skeins !== null && t('knitting.skeinCount', {count: yarn.skeins}),
      yarn.dyeLot && t('knitting.dyeLot', {dyeLot: yarn.dyeLot}),
    ]);

  return {
    formatDate,
    formatDay,
    formatNeedle,
    formatNumber,
    formatRelativeTime,
    formatShortDate,
    formatUsSize,
    formatYarnDetails,
  };
};

export type Formatters = ReturnType<typeof createFormatters>;
