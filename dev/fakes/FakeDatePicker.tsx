import {parseISO} from 'date-fns/parseISO';
import {TextInput} from 'react-native';

import type {DatePickerProps} from '../../src/lib/platform/types';

/** Confirms the `YYYY-MM-DD` date that a test pastes into it. */
export const FakeDatePicker = ({isVisible, onConfirm}: DatePickerProps) =>
  isVisible ? (
    <TextInput
      aria-label="Date picker"
      onChangeText={text => onConfirm(parseISO(text))}
    />
  ) : null;
