import {parseISO} from 'date-fns/parseISO';
import {type ReactNode, useState} from 'react';
import {Keyboard, type StyleProp, type ViewStyle} from 'react-native';

import {type CalendarDate, getToday, toCalendarDate} from '../lib/domain/dates';
import {usePlatform} from '../lib/platform/PlatformContext';
import {AppPressable} from './AppPressable';

interface DateButtonProps {
  label: string;
  value: CalendarDate | null;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2100-12-31';

/** Opens the system date picker when `children` are pressed. */
export const DateButton = ({
  label,
  value,
  maximumDate = MAX_DATE,
  onChange,
  style,
  children,
}: DateButtonProps) => {
  const {DatePicker} = usePlatform();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const handlePress = () => {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  };

  const handleConfirm = (date: Date) => {
    setIsPickerVisible(false);
    onChange(toCalendarDate(date));
  };

  return (
    <>
      <AppPressable aria-label={label} onPress={handlePress} style={style}>
        {children}
      </AppPressable>
      <DatePicker
        isVisible={isPickerVisible}
        date={parseISO(value ?? getToday())}
        minimumDate={parseISO(MIN_DATE)}
        maximumDate={parseISO(maximumDate)}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
};
