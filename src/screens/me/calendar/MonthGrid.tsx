import noop from 'lodash/noop';
import range from 'lodash/range';
import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';

import {AppText} from '../../../components/AppText';
import {
  addCalendarDays,
  type CalendarDate,
  getMonthStart,
} from '../../../lib/domain/dates';
import type {StepsByDate} from '../../../lib/domain/diaryCalendar';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {spacing} from '../../../styles/tokens';
import {DayCell, DAYS_PER_WEEK, useDayCellSize} from './DayCell';

export interface MonthProps {
  stepsByDate: StepsByDate;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

interface GridDayProps {
  date?: DateData;
}

// Weeks start on Monday, as they do in the weekly report.
const MONDAY_INDEX = 1;
const REFERENCE_MONDAY = '2024-01-01';
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

// `Calendar` passes no custom props to its `dayComponent`.
const MonthContext = createContext<MonthProps>({
  stepsByDate: {},
  selectedDate: '',
  onSelect: noop,
});

const GridDay = ({date}: GridDayProps) => {
  const {stepsByDate, selectedDate, onSelect} = useContext(MonthContext);
  if (!date) {
    return null;
  }

  return (
    <DayCell
      date={date.dateString}
      daySteps={stepsByDate[date.dateString] ?? []}
      isSelected={date.dateString === selectedDate}
      onPress={() => onSelect(date.dateString)}
    />
  );
};

const WeekdayRow = () => {
  const {formatDate} = useFormatters();

  return (
    <View aria-hidden style={styles.weekdays}>
      {range(DAYS_PER_WEEK).map(index => (
        <AppText
          key={index}
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.weekday}>
          {formatDate(
            addCalendarDays(REFERENCE_MONDAY, index),
            'weekdayInitial',
          )}
        </AppText>
      ))}
    </View>
  );
};

export const MonthGrid = (props: MonthProps) => {
  const width = DAYS_PER_WEEK * useDayCellSize();
  const monthStart = getMonthStart(props.selectedDate);

  return (
    <MonthContext value={props}>
      <Calendar
        // A mounted `Calendar` announces a change of month in English only.
        key={monthStart}
        current={monthStart}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        customHeader={WeekdayRow}
        dayComponent={GridDay}
        theme={CALENDAR_THEME}
        style={[styles.calendar, {width}]}
      />
    </MonthContext>
  );
};

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center', paddingLeft: 0, paddingRight: 0},
  weekdays: {flexDirection: 'row', marginBottom: spacing.tiny},
  weekday: {flex: 1},
});
