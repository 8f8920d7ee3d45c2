import {zodResolver} from '@hookform/resolvers/zod';
import {type FieldErrors, useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {ChipGroup} from '../../../components/ChipGroup';
import {Field} from '../../../components/Field';
import {FieldRow} from '../../../components/FieldRow';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {type Yarn, YARN_WEIGHTS} from '../../../lib/domain/diary';
import type {SheetController} from '../../../lib/hooks/useSheet';
import {YarnColorFields} from './YarnColorFields';
import {createYarnSchema, toYarnFormValues} from './yarnForm';
import {YarnSuggestions} from './YarnSuggestions';

interface YarnSheetProps {
  controller: SheetController;
  /** Undefined adds a yarn. */
  yarn: Yarn | undefined;
  onSave: (yarn: Yarn) => void;
  onRemove: () => void;
}

// `colorFamily` has no text input that could take the focus, and the keyboard covers its message.
const revealErrors = (errors: FieldErrors) => {
  if (errors.colorFamily) {
    Keyboard.dismiss();
  }
};

/** Render it only while `controller` is open, so that each opening starts a new form. */
export const YarnSheet = ({
  controller,
  yarn,
  onSave,
  onRemove,
}: YarnSheetProps) => {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: toYarnFormValues(yarn),
    resolver: zodResolver(createYarnSchema(t)),
  });
  const {control} = form;
  const weightField = useController({control, name: 'weight'}).field;

  const handleSave = form.handleSubmit(
    savedYarn => controller.close(() => onSave(savedYarn)),
    revealErrors,
  );

  return (
    <FormSheet
      controller={controller}
      hasChanges={form.formState.isDirty}
      title={t(yarn ? 'works.yarn.edit' : 'works.yarn.add')}
      footer={<Button label={t('works.yarn.save')} onPress={handleSave} />}>
      {!yarn && <YarnSuggestions form={form} />}
      <FieldRow>
        <FormTextField
          control={control}
          name="brand"
          label={t('works.yarn.brand')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="line"
          label={t('works.yarn.line')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <YarnColorFields form={form} />
      <Field label={t('works.yarn.weight')}>
        <ChipGroup>
          {YARN_WEIGHTS.map(weight => (
            <Chip
              key={weight}
              role="radio"
              label={t(`knitting.weight.${weight}`)}
              isSelected={weight === weightField.value}
              onPress={() => weightField.onChange(weight)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FieldRow>
        <FormTextField
          control={control}
          name="skeins"
          label={t('works.yarn.skeins')}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="dyeLot"
          label={t('works.yarn.dyeLot')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      {yarn && (
        <Button
          label={t('works.yarn.remove')}
          variant="secondary"
          onPress={() => controller.close(onRemove)}
        />
      )}
    </FormSheet>
  );
};
