import {zodResolver} from '@hookform/resolvers/zod';
import difference from 'lodash/difference';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {limits} from '../../../lib/api/generatedLimits';
import {getChangedFields} from '../../../lib/domain/changedFields';
import {useAppSelector} from '../../../lib/hooks/store';
import {useDiaryWrite} from '../../../lib/hooks/useDiaryWrite';
import {usePhotoPicker} from '../../../lib/hooks/usePhotoPicker';
import {useSheet} from '../../../lib/hooks/useSheet';
import {useToast} from '../../../lib/hooks/useToast';
import {createStep, updateStep} from '../../../lib/services/diaryWrites';
import {createCountedStep} from '../../../lib/services/rowCounter';
import {selectDiaryEntry} from '../../../lib/store/diarySelectors';
import type {RootState} from '../../../lib/store/rootReducer';
import {useCloseEditor} from '../../../navigation/useCloseEditor';
import {readInitialState, type StepEditorParams} from './initialState';
import {
  createStepSchema,
  isEmptyStep,
  MAX_PHOTO_COUNT,
  type StepFormOutput,
} from './stepForm';

const MAX_PROJECT_ROWS = limits.ProjectUpdateRequest.rowsDone.maximum;

export const useStepEditor = (params: StepEditorParams) => {
  const {t} = useTranslation();
  const store = useStore<RootState>();
  const saveWrite = useDiaryWrite();
  const showToast = useToast();
  const closeEditor = useCloseEditor();
  const project = useAppSelector(
    state => selectDiaryEntry(state, params.projectId)?.project,
  );
  const [initialState] = useState(() =>
    readInitialState(store.getState(), params),
  );
  const {step, countedRows, canSetProgress, values} = initialState;
  const lowerProgressSheet = useSheet<{
    percent: number;
    onConfirm: () => void;
  }>();

  const form = useForm({
    defaultValues: values,
    resolver: zodResolver(createStepSchema(t)),
  });
  const photoCount = useWatch({
    control: form.control,
    name: ['photoIds', 'failedPhotoIds'],
  }).flat().length;
  const picker = usePhotoPicker({
    maxCount: MAX_PHOTO_COUNT - photoCount,
    onPick: photoId =>
      form.setValue('photoIds', [...form.getValues('photoIds'), photoId], {
        shouldDirty: true,
      }),
  });

  const buildWrite = (
    {failedPhotoIds, progressAfter, ...fields}: StepFormOutput,
    confirmLowerProgress: boolean,
  ) => {
    const resolutions = {
      resolvedWriteId: params.rejectedWriteId,
      resolvedPhotoIds: difference(initialState.failedPhotoIds, failedPhotoIds),
    };
    if (step) {
      return updateStep(step, getChangedFields(step, fields), resolutions);
    }
    const stepFields = {...fields, progressAfter, confirmLowerProgress};
    return countedRows > 0
      ? createCountedStep(params.projectId, values.date, stepFields)
      : createStep(params.projectId, stepFields, resolutions);
  };

  const storeStep = async (
    output: StepFormOutput,
    confirmLowerProgress: boolean,
  ) => {
    if (await saveWrite(buildWrite(output, confirmLowerProgress))) {
      closeEditor();
    }
  };

  const submitStep = async (output: StepFormOutput) => {
    const {rowsDone = 0, progressPercent = 0} = project ?? {};
    const rowDifference = (output.rowsAdded ?? 0) - (step?.rowsAdded ?? 0);
    const percent = output.progressAfter;

    if (isEmptyStep(output)) {
      form.setError('note', {message: t('works.step.contentRequired')});
    } else if (rowsDone + rowDifference > MAX_PROJECT_ROWS) {
      form.setError('rowsAdded', {message: t('errors.too_many_rows')});
    } else if (!step && percent !== null && percent < progressPercent) {
      lowerProgressSheet.open({
        percent,
        onConfirm: () => storeStep(output, true),
      });
    } else {
      await storeStep(output, false);
    }
  };

  const saveStep = form.handleSubmit(submitStep, () =>
    showToast(t('common.validation.summary')),
  );

  return {
    form,
    picker,
    project,
    step,
    countedRows,
    canSetProgress,
    lowerProgressSheet,
    saveStep,
  };
};
