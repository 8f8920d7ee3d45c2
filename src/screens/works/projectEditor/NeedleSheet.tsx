import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {ChipGroup} from '../../../components/ChipGroup';
import {Field} from '../../../components/Field';
import {FieldRow} from '../../../components/FieldRow';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {SelectField} from '../../../components/SelectField';
import {limits} from '../../../lib/api/generatedLimits';
import {type Needle, NEEDLE_TYPES} from '../../../lib/domain/diary';
import {restrictToLimits} from '../../../lib/domain/fieldSchemas';
import {COMMON_SIZES_MM} from '../../../lib/domain/needleSizes';
import {parseMillimeters} from '../../../lib/domain/textInput';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import type {SheetController} from '../../../lib/hooks/useSheet';

interface NeedleSheetProps {
  controller: SheetController;
  onSave: (needle: Needle) => void;
}

const SIZE_LIMITS = limits.NeedleInput.sizeMm;

const createNeedleSchema = (t: TFunction) =>
  z.object({
    sizeMm: z
      .string()
      .transform(text => restrictToLimits(parseMillimeters(text), SIZE_LIMITS))
      .pipe(z.number(t('works.needle.invalidSize', SIZE_LIMITS))),
    type: z.enum(NEEDLE_TYPES),
  });

/** Render it only while `controller` is open, so that each opening starts a new form. */
export const NeedleSheet = ({controller, onSave}: NeedleSheetProps) => {
  const {t} = useTranslation();
  const {formatUsSize} = useFormatters();
  const form = useForm({
    defaultValues: {sizeMm: '', type: 'circular' as const},
    resolver: zodResolver(createNeedleSchema(t)),
  });
  const type = form.watch('type');
  const sizeMm = parseMillimeters(form.watch('sizeMm'));

  const handleSave = form.handleSubmit(needle =>
    controller.close(() => onSave(needle)),
  );

  return (
    <FormSheet
      controller={controller}
      hasChanges={form.watch('sizeMm') !== ''}
      title={t('works.needle.add')}
      footer={<Button label={t('works.needle.save')} onPress={handleSave} />}>
      <FieldRow>
        <FormTextField
          control={form.control}
          name="sizeMm"
          label={t('works.needle.size')}
          inputMode="decimal"
          trailing={
            sizeMm !== null && (
              <AppText variant="caption" color="textMuted">
                {formatUsSize({sizeMm, type})}
              </AppText>
            )
          }
        />
        <SelectField
          label={t('works.needle.type')}
          options={NEEDLE_TYPES.map(value => ({
            value,
            label: t(`knitting.needleType.${value}`),
          }))}
          value={type}
          onChange={newType => form.setValue('type', newType)}
        />
      </FieldRow>
      <Field label={t('works.needle.commonSizes')}>
        <ChipGroup>
          {COMMON_SIZES_MM.map(size => (
            <Chip
              key={size}
              role="radio"
              label={String(size)}
              isSelected={size === sizeMm}
              onPress={() =>
                form.setValue('sizeMm', String(size), {shouldValidate: true})
              }
            />
          ))}
        </ChipGroup>
      </Field>
    </FormSheet>
  );
};
