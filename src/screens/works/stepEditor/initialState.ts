import {getToday} from '../../../lib/domain/dates';
import type {Step} from '../../../lib/domain/diary';
import {getCountedRows} from '../../../lib/domain/rowCounter';
import {
  selectDiaryEntry,
  selectFailedPhotoIds,
} from '../../../lib/store/diarySelectors';
import {selectLocalPhotoUri} from '../../../lib/store/localPhotosSlice';
import {selectRejectedWrites} from '../../../lib/store/queueSlice';
import type {RootState} from '../../../lib/store/rootReducer';
import {selectRowCounter} from '../../../lib/store/rowCounterSelectors';
import type {RootStackParamList} from '../../../navigation/types';
import type {StepFormValues} from './stepForm';

export type StepEditorParams = RootStackParamList['StepEditor'];

interface InitialState {
  /** Undefined if saving creates a step. */
  step: Step | undefined;
  /** The number of prefilled rows that come from the row counter. */
  countedRows: number;
  /** Whether the editor shows the percent field. */
  canSetProgress: boolean;
  failedPhotoIds: string[];
  values: StepFormValues;
}

const selectRejectedFields = (
  state: RootState,
  writeId: string | undefined,
) => {
  const write = selectRejectedWrites(state).find(({id}) => id === writeId);
  return write?.kind === 'createStep' || write?.kind === 'updateStep'
    ? write.fields
    : undefined;
};

/** Reads what the editor opens with: an existing step, a rejected write, or a new step with the rows counted on its date. */
export const readInitialState = (
  state: RootState,
  params: StepEditorParams,
): InitialState => {
  const entry = selectDiaryEntry(state, params.projectId);
  const step = entry?.steps.find(({id}) => id === params.stepId);
  const rejectedFields = selectRejectedFields(state, params.rejectedWriteId);
  const fields = {...step, ...rejectedFields};
  const date = fields.date ?? params.date ?? getToday();

  const {days} = selectRowCounter(state, params.projectId);
  const countedRows = step || rejectedFields ? 0 : getCountedRows(days, date);

  // A rejected edit can name photos that were deleted from the server together with their step.
  const photoIds = (fields.photoIds ?? []).filter(
    photoId =>
      step?.photoIds.includes(photoId) || selectLocalPhotoUri(state, photoId),
  );
  const failedPhotoIds = selectFailedPhotoIds(state, step?.id);

  const status = entry?.project.status;
  const canSetProgress =
    !step && (status === 'planned' || status === 'in_progress');
  // A rejected step loses its percent if its project has since been finished or frogged.
  const progressAfter = canSetProgress
    ? fields.progressAfter
    : step?.progressAfter;

  const values = {
    photoIds,
    failedPhotoIds,
    note: fields.note ?? '',
    rowsAdded: String(fields.rowsAdded || countedRows || ''),
    progressAfter: String(progressAfter ?? ''),
    date,
  };
  return {step, countedRows, canSetProgress, failedPhotoIds, values};
};
