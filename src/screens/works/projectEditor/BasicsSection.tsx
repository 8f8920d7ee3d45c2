import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DateField} from '../../../components/DateField';
import {FieldRow} from '../../../components/FieldRow';
import {FormTextField} from '../../../components/FormTextField';
import {SelectField} from '../../../components/SelectField';
import type {ProjectStatus} from '../../../lib/api/generated';
import {getToday} from '../../../lib/domain/dates';
import {PROJECT_STATUSES} from '../../../lib/domain/diary';
import {getFinishDate} from '../../../lib/domain/progress';
import {FormSection} from './FormSection';
import {PROJECT_LIMITS, type ProjectSectionProps} from './projectForm';

interface BasicsSectionProps extends ProjectSectionProps {
  isNewProject: boolean;
}

const isEndStatus = (status: ProjectStatus): boolean =>
  status === 'finished' || status === 'frogged';

export const BasicsSection = ({form, isNewProject}: BasicsSectionProps) => {
  const {t} = useTranslation();
  const {control} = form;
  const status = useController({control, name: 'status'});
  const startDate = useController({
    control,
    name: 'startDate',
    rules: {deps: ['endDate']},
  });
  const endDate = useController({control, name: 'endDate'});
  const hasSavedEndDate = Boolean(form.formState.defaultValues?.endDate);

  const handleStatusChange = (newStatus: ProjectStatus) => {
    const previousStatus = status.field.value;
    status.field.onChange(newStatus);
    if (isEndStatus(newStatus)) {
      endDate.field.onChange(getFinishDate(form.getValues(), getToday()));
    } else if (isEndStatus(previousStatus) && !hasSavedEndDate) {
      // Otherwise a status that was picked by mistake would leave its end date behind.
      endDate.field.onChange(null);
    }
    const isStarting =
      previousStatus === 'planned' && newStatus === 'in_progress';
    if (isStarting && !startDate.field.value && !endDate.field.value) {
      startDate.field.onChange(getToday());
    }
    // A new project starts today by default, which does not hold for one that is only planned.
    if (
      newStatus === 'planned' &&
      isNewProject &&
      startDate.field.value === getToday()
    ) {
      startDate.field.onChange(null);
    }
  };

  return (
    <FormSection>
      <FormTextField
        control={control}
        name="title"
        label={t('works.editor.title')}
        placeholder={t('works.editor.titlePlaceholder')}
        characterLimit={PROJECT_LIMITS.title.maxLength}
        autoCapitalize="words"
      />
      <SelectField
        label={t('works.editor.status')}
        options={PROJECT_STATUSES.map(value => ({
          value,
          label: t(`knitting.status.${value}`),
        }))}
        value={status.field.value}
        onChange={handleStatusChange}
      />
      <FieldRow>
        <DateField
          label={t('works.editor.startDate')}
          value={startDate.field.value}
          onChange={startDate.field.onChange}
        />
        <DateField
          label={t('works.editor.endDate')}
          value={endDate.field.value}
          error={endDate.fieldState.error?.message}
          onChange={endDate.field.onChange}
        />
      </FieldRow>
    </FormSection>
  );
};
