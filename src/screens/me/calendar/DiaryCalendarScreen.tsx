import isEmpty from 'lodash/isEmpty';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {getToday} from '../../../lib/domain/dates';
import {groupStepsByDate} from '../../../lib/domain/diaryCalendar';
import {useAppSelector} from '../../../lib/hooks/store';
import {selectDiaryEntries} from '../../../lib/store/diarySelectors';
import {spacing} from '../../../styles/tokens';
import {EmptyDiary} from '../../works/EmptyDiary';
import {SyncBanners} from '../../works/SyncBanners';
import {CalendarSkeleton} from './CalendarSkeleton';
import {DaySteps} from './DaySteps';
import {MonthGrid} from './MonthGrid';
import {MonthHeader} from './MonthHeader';

export const DiaryCalendarScreen = () => {
  const {t} = useTranslation();
  const entries = useAppSelector(selectDiaryEntries);
  const stepsByDate = useMemo(() => groupStepsByDate(entries), [entries]);
  // The visible month is that of the selected date.
  const [selectedDate, setSelectedDate] = useState(getToday);
  const monthProps = {stepsByDate, selectedDate, onSelect: setSelectedDate};

  return (
    <Screen>
      <NavigationHeader title={t('diaryTools.calendar.title')} />
      <SyncBanners />
      {isEmpty(entries) ? (
        <EmptyDiary
          message={t('diaryTools.calendar.empty')}
          skeleton={<CalendarSkeleton />}
        />
      ) : (
        <ScreenScrollView contentContainerStyle={styles.content}>
          <MonthHeader {...monthProps} />
          <MonthGrid {...monthProps} />
          <DaySteps
            date={selectedDate}
            daySteps={stepsByDate[selectedDate] ?? []}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.medium, paddingTop: spacing.tiny},
});
