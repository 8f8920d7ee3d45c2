import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {Sheet} from '../../../components/Sheet';
import {
  createIntegerSchema,
  createRequiredIntegerSchema,
} from '../../../lib/domain/fieldSchemas';
import {
  getRepeatPosition,
  type PatternRepeat,
} from '../../../lib/domain/rowCounter';
import type {SheetController} from '../../../lib/hooks/useSheet';

interface RepeatSheetProps {
  controller: SheetController;
  repeat: PatternRepeat | null;
  rowNumber: number;
  onChange: (repeat: PatternRepeat | null) => void;
}

const LENGTH_LIMITS = {minimum: 2, maximum: 999};
const POSITION_LIMITS = {...LENGTH_LIMITS, minimum: 0};

const createRepeatSchema = (t: TFunction) =>
  z
    .object({
      repeatLength: createRequiredIntegerSchema(t, LENGTH_LIMITS),
      position: createIntegerSchema(t, POSITION_LIMITS).transform(
        position => position ?? 0,
      ),
    })
    .refine(({repeatLength, position}) => position <= repeatLength, {
      path: ['position'],
      message: t('diaryTools.repeat.invalidPosition'),
    });

/** Render it only while `controller` is open, so that each opening starts a new form. */
export const RepeatSheet = ({
  controller,
  repeat,
  rowNumber,
  onChange,
}: RepeatSheetProps) => {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {
      repeatLength: String(repeat?.length ?? ''),
      position: repeat ? String(getRepeatPosition(repeat, rowNumber)) : '',
    },
    resolver: zodResolver(createRepeatSchema(t)),
  });

  const handleSave = form.handleSubmit(({repeatLength, position}) =>
    controller.close(() =>
      onChange({length: repeatLength, rowOffset: rowNumber - position}),
    ),
  );

  const buttons = (
    <>
      <Button label={t('diaryTools.repeat.save')} onPress={handleSave} />
      {repeat && (
        <Button
          label={t('diaryTools.repeat.remove')}
          variant="secondary"
          onPress={() => controller.close(() => onChange(null))}
        />
      )}
    </>
  );

  return (
    <Sheet
      controller={controller}
      title={t('diaryTools.repeat.title')}
      footer={buttons}>
      <AppText color="textMuted">{t('diaryTools.repeat.message')}</AppText>
      <FormTextField
        control={form.control}
        name="repeatLength"
        label={t('diaryTools.repeat.length')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={form.control}
        name="position"
        label={t('diaryTools.repeat.rowsDone')}
        hint={t('diaryTools.repeat.rowsDoneHint')}
        placeholder="0"
        inputMode="numeric"
        selectTextOnFocus
      />
    </Sheet>
  );
};
