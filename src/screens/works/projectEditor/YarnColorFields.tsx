import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ColorFamilyPicker} from '../../../components/ColorFamilyPicker';
import {Field, FieldError} from '../../../components/Field';
import {FieldRow} from '../../../components/FieldRow';
import {FormTextField} from '../../../components/FormTextField';
import {YarnSwatch} from '../../../components/YarnSwatch';
import {getColorFamily} from '../../../lib/domain/colorFamily';
import {parseColorHex} from '../../../lib/domain/textInput';
import type {YarnShade} from '../../../lib/domain/yarnShades';
import {joinDetails} from '../../../lib/i18n/formatters';
import {ShadePicker} from './ShadePicker';
import type {YarnFieldsProps} from './yarnForm';

/** The color name, hex, family and preset shades. The family follows the hex until it is overridden. */
export const YarnColorFields = ({form}: YarnFieldsProps) => {
  const {t} = useTranslation();
  const {control} = form;
  const colorHex = parseColorHex(useWatch({control, name: 'colorHex'}));
  const {field: familyField, fieldState: familyState} = useController({
    control,
    name: 'colorFamily',
  });
  const family = familyField.value;

  const handleHexChange = (text: string) => {
    const typedHex = parseColorHex(text);
    if (typedHex) {
      familyField.onChange(getColorFamily(typedHex));
    }
  };

  const handleShadeSelect = (shade: YarnShade) => {
    form.setValue('colorHex', shade.hex, {
      shouldDirty: true,
      shouldValidate: true,
    });
    familyField.onChange(shade.family);
  };

  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="colorName"
          label={t('works.yarn.colorName')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="colorHex"
          label={t('works.yarn.colorHex')}
          placeholder={t('works.yarn.colorHexPlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={
            family && (
              <YarnSwatch
                colorFamily={family}
                colorHex={colorHex}
                style={styles.swatch}
              />
            )
          }
          onChangeText={handleHexChange}
        />
      </FieldRow>
      <Field
        label={joinDetails([
          t('works.yarn.family'),
          family && t(`knitting.colorFamily.${family}`),
        ])}>
        {/* Below the swatches, the message would be out of view on a small phone. */}
        <FieldError message={familyState.error?.message} />
        <ColorFamilyPicker value={family} onChange={familyField.onChange} />
      </Field>
      <Field label={t('works.yarn.shades')}>
        <ShadePicker
          family={family}
          selectedHex={colorHex}
          onSelect={handleShadeSelect}
        />
      </Field>
    </>
  );
};

const styles = StyleSheet.create({
  swatch: {width: 28, height: 28, borderRadius: 8},
});
