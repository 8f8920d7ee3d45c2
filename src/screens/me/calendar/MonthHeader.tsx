import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {getMonthStart, getToday} from '../../../lib/domain/dates';
import {
  getInitialDate,
  getMonthTotals,
} from '../../../lib/domain/diaryCalendar';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {joinDetails} from '../../../lib/i18n/formatters';
import {spacing} from '../../../styles/tokens';
import type {MonthProps} from './MonthGrid';

export const MonthHeader = ({
  stepsByDate,
  selectedDate,
  onSelect,
}: MonthProps) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const today = getToday();
  const {stepCount, rowCount} = getMonthTotals(stepsByDate, selectedDate);
  const totals = joinDetails([
    stepCount > 0 && t('knitting.stepCount', {count: stepCount}),
    rowCount > 0 && t('knitting.rowCount', {count: rowCount}),
  ]);

  const changeMonth = (monthOffset: number) => {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    onSelect(getInitialDate(stepsByDate, monthStart, today));
    AccessibilityInfo.announceForAccessibility(
      formatDate(monthStart, 'monthYear'),
    );
  };

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant="headline">
          {formatDate(selectedDate, 'monthYear')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {totals || t('diaryTools.calendar.emptyMonth')}
        </AppText>
      </View>
      <IconButton
        icon={faChevronLeft}
        iconSize={16}
        variant="muted"
        label={t('diaryTools.calendar.previousMonth')}
        onPress={() => changeMonth(-1)}
      />
      <IconButton
        icon={faChevronRight}
        iconSize={16}
        variant="muted"
        label={t('diaryTools.calendar.nextMonth')}
        isDisabled={getMonthStart(selectedDate, 1) > today}
        onPress={() => changeMonth(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  texts: {flex: 1},
});
