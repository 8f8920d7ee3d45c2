import {faEarthAmericas} from '@fortawesome/free-solid-svg-icons/faEarthAmericas';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {FormTextField} from '../../../components/FormTextField';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Toggle} from '../../../components/Toggle';
import {FormSection} from './FormSection';
import {PROJECT_LIMITS, type ProjectSectionProps} from './projectForm';

export const PrivacySection = ({form: {control}}: ProjectSectionProps) => {
  const {t} = useTranslation();
  const {value: visibility, onChange: setVisibility} = useController({
    control,
    name: 'visibility',
  }).field;
  const isPublic = visibility === 'public';

  return (
    <FormSection title={t('works.editor.notesAndSharing')}>
      <FormTextField
        control={control}
        name="notes"
        label={t('works.editor.notes')}
        placeholder={t('works.editor.notesPlaceholder')}
        characterLimit={PROJECT_LIMITS.notes.maxLength}
        multiline
      />
      <Card>
        <ListRow
          leading={<IconTile icon={isPublic ? faEarthAmericas : faLock} />}
          title={t('works.share')}
          subtitle={t(`works.editor.visibility.${visibility}`)}
          trailing={
            <Toggle
              label={t('works.share')}
              isOn={isPublic}
              onChange={isOn => setVisibility(isOn ? 'public' : 'private')}
            />
          }
        />
      </Card>
    </FormSection>
  );
};
