import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {ChipGroup} from '../../../components/ChipGroup';
import {Field, FieldError} from '../../../components/Field';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {
  type FlagReason,
  useCreateFlagMutation,
} from '../../../lib/api/generated';
import {limits} from '../../../lib/api/generatedLimits';
import {createOptionalTextSchema} from '../../../lib/domain/fieldSchemas';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import type {SheetController} from '../../../lib/hooks/useSheet';
import {useToast} from '../../../lib/hooks/useToast';

interface FlagSheetProps {
  controller: SheetController;
  projectId: string;
}

const REASONS: FlagReason[] = ['spam', 'inappropriate', 'copyright', 'other'];
const NOTE_LIMITS = limits.FlagCreateRequest.note;

const createFlagSchema = (t: TFunction) =>
  z.object({
    reason: z.enum(REASONS, t('feed.flag.reasonRequired')),
    note: createOptionalTextSchema(t, NOTE_LIMITS),
  });

/** Render it only while `controller` is open, so that each opening starts a new form. */
export const FlagSheet = ({controller, projectId}: FlagSheetProps) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const [createFlag, {error, isLoading}] = useCreateFlagMutation();
  const {control, handleSubmit, watch} = useForm({
    defaultValues: {note: ''},
    resolver: zodResolver(createFlagSchema(t)),
  });
  const {field, fieldState} = useController({control, name: 'reason'});

  const handleSend = handleSubmit(async flag => {
    const result = await createFlag({flagCreateRequest: {projectId, ...flag}});
    if (!result.error) {
      showToast(t('feed.flag.sent'));
      controller.close();
    }
  });

  const footer = (
    <>
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label={t('feed.flag.send')}
        isLoading={isLoading}
        onPress={handleSend}
      />
    </>
  );

  return (
    <FormSheet
      controller={controller}
      hasChanges={watch('note').trim() !== ''}
      title={t('feed.flag.action')}
      footer={footer}>
      <AppText color="textMuted">{t('feed.flag.message')}</AppText>
      <Field label={t('feed.flag.reason')} error={fieldState.error?.message}>
        <ChipGroup>
          {REASONS.map(reason => (
            <Chip
              key={reason}
              role="radio"
              label={t(`knitting.flagReason.${reason}`)}
              isSelected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField
        control={control}
        name="note"
        label={t('feed.flag.note')}
        characterLimit={NOTE_LIMITS.maxLength}
        multiline
      />
    </FormSheet>
  );
};
