import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {EditorScreen} from '../../../components/EditorScreen';
import {FormTextField} from '../../../components/FormTextField';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import type {RootScreenProps} from '../../../navigation/types';
import {STEP_LIMITS} from './stepForm';
import {StepPhotoField} from './StepPhotoField';
import {StepProgressCard} from './StepProgressCard';
import {useStepEditor} from './useStepEditor';

export const StepEditorScreen = ({route}: RootScreenProps<'StepEditor'>) => {
  const {t} = useTranslation();
  const {
    form,
    picker,
    project,
    step,
    countedRows,
    canSetProgress,
    lowerProgressSheet,
    saveStep,
  } = useStepEditor(route.params);
  const lowerProgress = lowerProgressSheet.payload;

  return (
    <EditorScreen
      title={t(step ? 'works.step.edit' : 'works.step.add')}
      hasChanges={form.formState.isDirty}
      isSaveDisabled={picker.importCount > 0}
      onSave={saveStep}>
      <ScreenScrollView>
        <OfflineBanner />
        <StepPhotoField form={form} picker={picker} />
        <FormTextField
          control={form.control}
          name="note"
          label={t('works.step.note')}
          placeholder={t('works.step.notePlaceholder')}
          characterLimit={STEP_LIMITS.note.maxLength}
          multiline
        />
        <StepProgressCard
          form={form}
          countedRows={countedRows}
          project={canSetProgress ? project : undefined}
        />
      </ScreenScrollView>
      {lowerProgress && (
        <ConfirmSheet
          controller={lowerProgressSheet}
          title={t('works.step.lowerProgress.title')}
          message={t('works.step.lowerProgress.message', {
            from: project?.progressPercent,
            to: lowerProgress.percent,
          })}
          confirmLabel={t('works.step.lowerProgress.confirm', {
            to: lowerProgress.percent,
          })}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={lowerProgress.onConfirm}
        />
      )}
    </EditorScreen>
  );
};
