import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors, useIsDarkTheme} from '../../../styles/theme';
import {spacing} from '../../../styles/tokens';
import type {DatePickerProps} from '../types';

/** A month calendar: in a sheet on iOS, and the system's dialog on Android. */
export const NativeDatePicker = (props: DatePickerProps) => {
  const {t, i18n} = useTranslation();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const insets = useSafeAreaInsets();

  return (
    <DateTimePickerModal
      {...props}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={i18n.language}
      accentColor={colors.primary}
      isDarkModeEnabled={isDarkTheme}
      buttonTextColorIOS={colors.primary}
      cancelTextIOS={t('common.cancel')}
      confirmTextIOS={t('common.done')}
      // The library infers the home bar from a fixed list of screen sizes.
      modalStyleIOS={{marginBottom: Math.max(insets.bottom, spacing.medium)}}
    />
  );
};
