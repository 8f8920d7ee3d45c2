import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';

import type {ReportTotals} from '../../../lib/api/generated';
import type {CalendarDate} from '../../../lib/domain/dates';
import {
  getNextWeekStart,
  getReportTime,
  getWeekEnd,
  getWeekStart,
} from '../../../lib/domain/reportWeeks';
import {useAppSelector} from '../../../lib/hooks/store';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {joinDetails} from '../../../lib/i18n/formatters';
import {selectUser} from '../../../lib/store/sessionSlice';

export const useReportTexts = () => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();

  /** "28 Dec – 3 Jan". */
  const formatWeekRange = (weekStart: CalendarDate): string =>
    t('reports.weekRange', {
      start: formatDate(weekStart, 'dayMonth'),
      end: formatDate(getWeekEnd(weekStart), 'dayMonth'),
    });

  /** "1 finished · 312 rows", "6 steps · 312 rows" or "A week of rest". */
  const formatTotals = (totals: ReportTotals): string => {
    const {projectsFinished, stepsLogged, rowsKnitted} = totals;
    if (projectsFinished === 0 && stepsLogged === 0) {
      return t('reports.noActivity');
    }
    return joinDetails([
      projectsFinished > 0
        ? t('reports.finishedCount', {value: projectsFinished})
        : t('knitting.stepCount', {count: stepsLogged}),
      rowsKnitted > 0 && t('knitting.rowCount', {count: rowsKnitted}),
    ]);
  };

  return {formatTotals, formatWeekRange};
};

/** Says when the first report of the current user arrives. */
export const useFirstReportText = (): string => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const user = useAppSelector(selectUser);
  const weekStart = user && getWeekStart(parseISO(user.createdAt));

  return weekStart && getReportTime(weekStart) > new Date()
    ? t('reports.first.arrival', {
        date: formatDate(getNextWeekStart(weekStart), 'longWeekdayDayMonth'),
      })
    : t('reports.first.overdue');
};
