import {parseISO} from 'date-fns/parseISO';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';

import {toCalendarDate} from '../../src/lib/domain/dates';
import type {DatePickerProps} from '../../src/lib/platform/types';
import {lightColors, radii, spacing} from '../../src/styles/tokens';

const CALENDAR_THEME = {
  arrowColor: lightColors.primary,
  selectedDayBackgroundColor: lightColors.primary,
  todayTextColor: lightColors.accent,
};

export const BrowserDatePicker = ({
  isVisible,
  date,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) => (
  <Modal transparent visible={isVisible} onRequestClose={onCancel}>
    <View style={styles.container}>
      <Pressable
        aria-label="Close date picker"
        onPress={onCancel}
        style={styles.backdrop}
      />
      <Calendar
        testID="date-picker"
        firstDay={1}
        initialDate={toCalendarDate(date)}
        minDate={toCalendarDate(minimumDate)}
        maxDate={toCalendarDate(maximumDate)}
        markedDates={{[toCalendarDate(date)]: {selected: true}}}
        onDayPress={day => onConfirm(parseISO(day.dateString))}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', padding: spacing.large},
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: lightColors.scrim},
  calendar: {padding: spacing.small, borderRadius: radii.sheet},
});
