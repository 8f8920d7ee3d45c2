import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {CalendarDate} from '../lib/domain/dates';
import {useFormatters} from '../lib/hooks/useFormatters';
import {AppText} from './AppText';
import {DateButton} from './DateButton';
import {Field, useFieldBoxStyles} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  error?: string;
  onChange: (date: CalendarDate | null) => void;
}

/** An optional date, which can be cleared. */
export const DateField = ({label, value, error, onChange}: DateFieldProps) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const boxStyles = useFieldBoxStyles();
  const dateText = value
    ? formatDate(value, 'dayMonthYear')
    : t('common.addDate');

  return (
    <Field label={label} error={error}>
      <View style={styles.container}>
        <DateButton
          label={`${label}: ${dateText}`}
          value={value}
          onChange={onChange}
          style={[boxStyles.box, Boolean(error) && boxStyles.invalidBox]}>
          <AppText color={value ? 'text' : 'textMuted'} style={boxStyles.value}>
            {dateText}
          </AppText>
          {value === null && (
            <Icon icon={faCalendar} size={15} color="textMuted" />
          )}
        </DateButton>
        {value !== null && (
          <IconButton
            icon={faCircleXmark}
            iconSize={16}
            color="textMuted"
            label={t('common.clearField', {label})}
            onPress={() => onChange(null)}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  container: {justifyContent: 'center'},
  clearButton: {position: 'absolute', right: 0},
});
