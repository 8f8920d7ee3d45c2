import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {ReportDetail} from '../../../lib/api/generated';
import {addCalendarDays, type CalendarDate} from '../../../lib/domain/dates';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {createThemedStyles} from '../../../styles/theme';
import {spacing} from '../../../styles/tokens';

interface RowsByDayCardProps {
  report: ReportDetail;
}

interface ComparisonProps {
  rowDifference: number;
}

interface DayBarProps {
  date: CalendarDate;
  rowCount: number;
  maxRowCount: number;
}

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

const Comparison = ({rowDifference}: ComparisonProps) => {
  const {t} = useTranslation();
  const direction = rowDifference > 0 ? 'more' : 'fewer';

  return (
    <AppText
      variant="label"
      color={rowDifference > 0 ? 'success' : 'textMuted'}>
      {rowDifference === 0
        ? t('reports.comparison.same')
        : t(`reports.comparison.${direction}`, {
            value: Math.abs(rowDifference),
          })}
    </AppText>
  );
};

const DayBar = ({date, rowCount, maxRowCount}: DayBarProps) => {
  const {t} = useTranslation();
  const {formatDate, formatNumber} = useFormatters();
  const styles = useStyles();
  const height = Math.max(
    MIN_BAR_HEIGHT,
    (MAX_BAR_HEIGHT * rowCount) / maxRowCount,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'weekday')}: ${t('knitting.rowCount', {count: rowCount})}`}
      style={styles.day}>
      {rowCount > 0 && (
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {formatNumber(rowCount)}
        </AppText>
      )}
      <View style={[styles.bar, rowCount === 0 && styles.emptyBar, {height}]} />
      <AppText variant="caption" color="textMuted">
        {formatDate(date, 'weekdayInitial')}
      </AppText>
    </View>
  );
};

export const RowsByDayCard = ({report}: RowsByDayCardProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {weekStart, rowsByDay, rowsKnitted, previousWeek} = report;
  const maxRowCount = Math.max(1, ...rowsByDay);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="control">
          {t('reports.rowsByDay')}
        </AppText>
        {previousWeek && (
          <Comparison rowDifference={rowsKnitted - previousWeek.rowsKnitted} />
        )}
      </View>
      <View style={styles.chart}>
        {rowsByDay.map((rowCount, dayIndex) => (
          <DayBar
            key={dayIndex}
            date={addCalendarDays(weekStart, dayIndex)}
            rowCount={rowCount}
            maxRowCount={maxRowCount}
          />
        ))}
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {gap: spacing.medium, paddingVertical: 14},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    paddingHorizontal: 14,
  },
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.small,
  },
  day: {flex: 1, alignItems: 'center', gap: 2},
  bar: {width: 26, borderRadius: 8, backgroundColor: colors.primary},
  emptyBar: {backgroundColor: colors.border},
}));
