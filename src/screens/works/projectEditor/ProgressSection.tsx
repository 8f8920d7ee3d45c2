import {useController, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FieldRow} from '../../../components/FieldRow';
import {FormTextField} from '../../../components/FormTextField';
import {ProgressBar} from '../../../components/ProgressBar';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {computeRowsPercent} from '../../../lib/domain/progress';
import {parseInteger} from '../../../lib/domain/textInput';
import {StepperRow} from '../StepperRow';
import {FormSection} from './FormSection';
import {PROJECT_LIMITS, type ProjectSectionProps} from './projectForm';

export const ProgressSection = ({form: {control}}: ProjectSectionProps) => {
  const {t} = useTranslation();
  const {errors} = useFormState({control});
  const modeField = useController({
    control,
    name: 'progressMode',
    rules: {deps: ['rowsTotal']},
  }).field;
  const [status, percentText, rowsDoneText, rowsTotalText] = useWatch({
    control,
    name: ['status', 'progressPercent', 'rowsDone', 'rowsTotal'],
  });

  const isFinished = status === 'finished';
  const isRowsMode = modeField.value === 'rows';
  // An invalid field stays visible in the other mode, because it prevents saving.
  const hasPercentField =
    (!isRowsMode && !isFinished) || Boolean(errors.progressPercent);
  const hasRowsFields =
    isRowsMode || Boolean(errors.rowsDone ?? errors.rowsTotal);

  const getPreviewPercent = () => {
    if (!isRowsMode) {
      return Math.min(100, parseInteger(percentText) ?? 0);
    }
    const rowsTotal = parseInteger(rowsTotalText);
    return rowsTotal
      ? computeRowsPercent(parseInteger(rowsDoneText) ?? 0, rowsTotal)
      : 0;
  };

  return (
    <FormSection title={t('knitting.progress')}>
      <SegmentedControl
        label={t('works.editor.progressMode')}
        options={[
          {value: 'percent', label: t('works.editor.percentMode')},
          {value: 'rows', label: t('works.editor.rowsMode')},
        ]}
        value={modeField.value}
        onChange={modeField.onChange}
      />
      {hasPercentField && (
        <Card>
          <StepperRow
            control={control}
            name="progressPercent"
            label={t('works.editor.percentDone')}
            increment={5}
            limits={PROJECT_LIMITS.progressPercent}
          />
        </Card>
      )}
      {hasRowsFields && (
        <FieldRow>
          <FormTextField
            control={control}
            name="rowsDone"
            label={t('works.editor.rowsDone')}
            placeholder="0"
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="rowsTotal"
            label={t('works.editor.rowsTotal')}
            inputMode="numeric"
          />
        </FieldRow>
      )}
      <ProgressBar percent={isFinished ? 100 : getPreviewPercent()} />
      {isFinished && (
        <AppText variant="caption" color="textMuted">
          {t('works.editor.finishedProgress')}
        </AppText>
      )}
    </FormSection>
  );
};
