import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {FieldRow} from '../../../components/FieldRow';
import {FormTextField} from '../../../components/FormTextField';
import {IconTile, TILE_STYLE} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Photo} from '../../../components/Photo';
import {PhotoPickerSheets} from '../../../components/PhotoPickerSheets';
import {Spinner} from '../../../components/Spinner';
import type {PhotoPickerController} from '../../../lib/hooks/usePhotoPicker';
import {FormSection} from './FormSection';
import type {ProjectSectionProps} from './projectForm';

interface PatternSectionProps extends ProjectSectionProps {
  picker: PhotoPickerController;
}

export const PatternSection = ({
  form: {control},
  picker,
}: PatternSectionProps) => {
  const {t} = useTranslation();
  const {value: photoId, onChange: setPhotoId} = useController({
    control,
    name: 'patternPhotoId',
  }).field;

  return (
    <FormSection title={t('knitting.pattern')}>
      <FormTextField
        control={control}
        name="patternName"
        label={t('works.editor.patternName')}
        autoCapitalize="words"
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="patternDesigner"
          label={t('works.editor.designer')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="garmentSize"
          label={t('works.editor.size')}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="patternSource"
        label={t('works.editor.source')}
        placeholder={t('works.editor.sourcePlaceholder')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="gauge"
        label={t('works.editor.gauge')}
        placeholder={t('works.editor.gaugePlaceholder')}
        autoCapitalize="none"
      />
      <Card>
        <ListRow
          leading={
            photoId ? (
              <Photo
                photoId={photoId}
                displayWidth={TILE_STYLE.width}
                style={TILE_STYLE}
              />
            ) : (
              <IconTile icon={faCamera} />
            )
          }
          title={t(
            photoId
              ? 'works.editor.changePatternPhoto'
              : 'works.editor.addPatternPhoto',
          )}
          subtitle={t('works.ownerOnly')}
          trailing={picker.importCount > 0 ? <Spinner /> : undefined}
          onPress={picker.sourceSheet.open}
        />
      </Card>
      <PhotoPickerSheets
        picker={picker}
        onRemove={photoId ? () => setPhotoId(null) : undefined}
      />
    </FormSection>
  );
};
