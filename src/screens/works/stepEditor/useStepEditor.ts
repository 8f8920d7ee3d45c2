import {zodResolver} from '@hookform/resolvers/zod';
import difference from 'lodash/difference';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {getChangedFields} from '../../../lib/domain/changedFields';
import {getToday} from '../../../lib/domain/dates';
import {useAppSelector} from '../../../lib/hooks/store';
import {useDiaryWrite} from '../../../lib/hooks/useDiaryWrite';
import {usePhotoPicker} from '../../../lib/hooks/usePhotoPicker';
import {useSheet} from '../../../lib/hooks/useSheet';
import {useToast} from '../../../lib/hooks/useToast';
import {createStep, updateStep} from '../../../lib/services/diaryWrites';
import {
  selectDiaryEntry,
  selectFailedPhotoIds,
} from '../../../lib/store/diarySelectors';
import {selectLocalPhotoUri} from '../../../lib/store/localPhotosSlice';
import {selectRejectedWrites} from '../../../lib/store/queueSlice';
import type {RootState} from '../../../lib/store/rootReducer';
import type {RootStackParamList} from '../../../navigation/types';
import {useCloseEditor} from '../../../navigation/useCloseEditor';
import {
  createStepSchema,
  isEmptyStep,
  MAX_PHOTO_COUNT,
  type StepFormOutput,
  type StepFormValues,
} from './stepForm';

const readInitialState = (
  state: RootState,
  params: RootStackParamList['StepEditor'],
) => {
  const step = selectDiaryEntry(state, params.projectId)?.steps.find(
    ({id}) => id === params.stepId,
  );
  const rejectedWrite = selectRejectedWrites(state).find(
    ({id}) => id === params.rejectedWriteId,
  );
  const isStepWrite =
    rejectedWrite?.kind === 'createStep' ||
    rejectedWrite?.kind === 'updateStep';
  const fields = {...step, ...(isStepWrite && rejectedWrite.fields)};

  // A rejected edit can name photos that were deleted from the server together with their step.
  const isPhotoAvailable = (photoId: string) =>
    step?.photoIds.includes(photoId) || selectLocalPhotoUri(state, photoId);

  const values: StepFormValues = {
    photoIds: fields.photoIds?.filter(isPhotoAvailable) ?? [],
    failedPhotoIds: selectFailedPhotoIds(state, params.stepId),
    note: fields.note ?? '',
    rowsAdded: String(fields.rowsAdded ?? params.countedRows ?? ''),
    progressAfter: String(fields.progressAfter ?? ''),
    date: fields.date ?? params.date ?? getToday(),
  };
  return {step, values};
};

export const useStepEditor = (params: RootStackParamList['StepEditor']) => {
  const {t} = useTranslation();
  const store = useStore<RootState>();
  const saveWrite = useDiaryWrite();
  const showToast = useToast();
  const closeEditor = useCloseEditor();
  const project = useAppSelector(
    state => selectDiaryEntry(state, params.projectId)?.project,
  );
  const [{step, values}] = useState(() =>
    readInitialState(store.getState(), params),
  );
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

  const storeStep = async (
    {failedPhotoIds, progressAfter, ...fields}: StepFormOutput,
    confirmLowerProgress: boolean,
  ) => {
    const resolutions = {
      resolvedWriteId: params.rejectedWriteId,
      resolvedPhotoIds: difference(values.failedPhotoIds, failedPhotoIds),
    };
    const write = step
      ? updateStep(step, getChangedFields(step, fields), resolutions)
      : createStep(
          params.projectId,
          {...fields, progressAfter, confirmLowerProgress},
          resolutions,
        );
    if (await saveWrite(write)) {
      closeEditor();
    }
  };

  const saveStep = form.handleSubmit(
    async output => {
      const percent = output.progressAfter;
      if (isEmptyStep(output)) {
        form.setError('note', {message: t('works.step.contentRequired')});
      } else if (
        !step &&
        project &&
        percent !== null &&
        percent < project.progressPercent
      ) {
        lowerProgressSheet.open({
          percent,
          onConfirm: () => storeStep(output, true),
        });
      } else {
        await storeStep(output, false);
      }
    },
    () => showToast(t('common.validation.summary')),
  );

  return {form, picker, project, step, lowerProgressSheet, saveStep};
};
