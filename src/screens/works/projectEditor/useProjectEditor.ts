import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {type FieldErrors, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useStore} from 'react-redux';
import {v4 as createUuid} from 'uuid';

import {getChangedFields} from '../../../lib/domain/changedFields';
import {getToday} from '../../../lib/domain/dates';
import type {Project} from '../../../lib/domain/diary';
import {getFinishDate} from '../../../lib/domain/progress';
import {useDiaryWrite} from '../../../lib/hooks/useDiaryWrite';
import {usePhotoPicker} from '../../../lib/hooks/usePhotoPicker';
import {useToast} from '../../../lib/hooks/useToast';
import {createProject, updateProject} from '../../../lib/services/diaryWrites';
import {
  selectDiaryEntry,
  selectFailedPhotoIds,
} from '../../../lib/store/diarySelectors';
import {selectRejectedWrites} from '../../../lib/store/queueSlice';
import type {RootState} from '../../../lib/store/rootReducer';
import type {RootStackParamList} from '../../../navigation/types';
import {useCloseEditor} from '../../../navigation/useCloseEditor';
import {
  createProjectSchema,
  getNewProjectFields,
  getTemplateFields,
  type ProjectFormOutput,
  toProjectFormValues,
} from './projectForm';

const readInitialState = (
  state: RootState,
  params: RootStackParamList['ProjectEditor'],
) => {
  const findProject = (projectId: string | undefined) =>
    projectId ? selectDiaryEntry(state, projectId)?.project : undefined;
  const project = findProject(params.projectId);
  const template = findProject(params.templateProjectId);
  const rejectedWrite = selectRejectedWrites(state).find(
    ({id}) => id === params.rejectedWriteId,
  );
  const isProjectWrite =
    rejectedWrite?.kind === 'createProject' ||
    rejectedWrite?.kind === 'updateProject';
  const failedPhotoIds = selectFailedPhotoIds(state, project?.id);

  const fields = {
    ...(project ?? getNewProjectFields()),
    ...(template && getTemplateFields(template)),
    // Saving uploads a failed pattern photo again, unless the knitter replaces or removes it.
    patternPhotoId: failedPhotoIds.at(-1) ?? project?.patternPhotoId ?? null,
    ...(isProjectWrite && rejectedWrite.fields),
  };
  return {project, fields, failedPhotoIds};
};

export const useProjectEditor = (
  params: RootStackParamList['ProjectEditor'],
) => {
  const {t} = useTranslation();
  const store = useStore<RootState>();
  const saveWrite = useDiaryWrite();
  const showToast = useToast();
  const closeEditor = useCloseEditor();
  const scrollViewRef = useRef<ScrollView>(null);
  // Changes are relative to the project as it was opened, so a sync meanwhile is not overwritten.
  const [initialState] = useState(() =>
    readInitialState(store.getState(), params),
  );
  const {project} = initialState;

  const form = useForm({
    defaultValues: toProjectFormValues(initialState.fields),
    resolver: zodResolver(createProjectSchema(t)),
  });
  const picker = usePhotoPicker({
    onPick: photoId =>
      form.setValue('patternPhotoId', photoId, {shouldDirty: true}),
  });

  const resolutions = {
    resolvedWriteId: params.rejectedWriteId,
    resolvedPhotoIds: initialState.failedPhotoIds,
  };

  const storeChanges = async (original: Project, fields: ProjectFormOutput) => {
    const changes = getChangedFields(original, fields);
    if (await saveWrite(updateProject(original.id, changes, resolutions))) {
      closeEditor();
    }
  };

  const storeNewProject = async (fields: ProjectFormOutput) => {
    // A rejected project keeps its id, which its rejected steps refer to.
    const projectId = params.projectId ?? createUuid();
    const allFields = {...fields, coverPhotoId: null};
    if (await saveWrite(createProject(projectId, allFields, resolutions))) {
      closeEditor(StackActions.replace('ProjectDetail', {projectId}));
    }
  };

  const submitProject = (output: ProjectFormOutput) => {
    // The server would fill an empty end date with the day on which the write syncs.
    const isFinishing =
      output.status === 'finished' && project?.status !== 'finished';
    const fields = isFinishing
      ? {...output, endDate: getFinishDate(output, getToday())}
      : output;
    return project ? storeChanges(project, fields) : storeNewProject(fields);
  };

  // The title and dates are at the top of the form, where the toast would cover them.
  const revealErrors = (errors: FieldErrors) => {
    if (errors.title || errors.endDate) {
      scrollViewRef.current?.scrollTo({y: 0});
    } else {
      showToast(t('common.validation.summary'));
    }
  };

  const saveProject = form.handleSubmit(submitProject, revealErrors);

  return {form, picker, scrollViewRef, isNewProject: !project, saveProject};
};
