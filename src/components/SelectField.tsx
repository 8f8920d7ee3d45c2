import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {Picker} from '@react-native-picker/picker';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  type TextStyle,
  View,
} from 'react-native';

import {useSheet} from '../lib/hooks/useSheet';
import {createThemedStyles} from '../styles/theme';
import {fonts} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Button} from './Button';
import {Field, useFieldBoxStyles} from './Field';
import {Icon} from './Icon';
import type {Option} from './SegmentedControl';
import {Sheet} from './Sheet';

interface SelectFieldProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The system picker: a wheel in a sheet on iOS, and a dropdown anchored to the field on Android. */
export const SelectField = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const sheet = useSheet();
  const selectedLabel = options.find(option => option.value === value)?.label;

  const renderPicker = (style?: StyleProp<TextStyle>) => (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={newValue => onChange(newValue)}
      itemStyle={styles.wheelItem}
      style={style}>
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  const box = (
    <View aria-hidden style={boxStyles.box}>
      <AppText style={boxStyles.value}>{selectedLabel}</AppText>
      <Icon icon={faChevronDown} size={13} />
    </View>
  );

  if (Platform.OS !== 'ios') {
    return (
      <Field label={label}>
        <View>
          {box}
          {renderPicker(styles.transparentDropdown)}
        </View>
      </Field>
    );
  }

  return (
    <Field label={label}>
      <AppPressable
        aria-label={`${label}: ${selectedLabel}`}
        onPress={() => sheet.open()}>
        {box}
      </AppPressable>
      <Sheet
        controller={sheet}
        title={label}
        isSwipeable={false}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}>
        {renderPicker()}
      </Sheet>
    </Field>
  );
};

const useStyles = createThemedStyles(colors => ({
  transparentDropdown: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    // Android hides a fully transparent view from screen readers.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
  wheelItem: {fontFamily: fonts.sans, color: colors.text},
}));
