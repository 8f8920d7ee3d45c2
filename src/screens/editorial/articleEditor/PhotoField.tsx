import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/Field';
import {Photo} from '../../../components/Photo';
import {useColumnWidth} from '../../../lib/hooks/useColumnWidth';
import {radii, spacing} from '../../../styles/tokens';
import type {ArticleFormControl} from './articleForm';
import {DashedButton} from './DashedButton';
import type {ArticlePhotoPicker} from './useArticlePhotoPicker';

interface PhotoFieldProps {
  control: ArticleFormControl;
  name: 'coverPhotoId' | `bodyJson.${number}.photoId`;
  picker: ArticlePhotoPicker;
  changeLabel: string;
}

/** The cover, which may be absent, or the photo of an image block. */
export const PhotoField = ({
  control,
  name,
  picker,
  changeLabel,
}: PhotoFieldProps) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const displayWidth = useColumnWidth();
  const buttonProps = {
    icon: faCamera,
    isLoading: picker.importCount > 0,
    onPress: () => picker.pickPhoto(field.onChange),
  };

  return (
    <View style={styles.field}>
      {field.value ? (
        <View>
          <Photo
            photoId={field.value}
            displayWidth={displayWidth}
            style={styles.photo}
          />
          <Button
            {...buttonProps}
            label={changeLabel}
            variant="secondary"
            isCompact
            style={styles.changeButton}
          />
        </View>
      ) : (
        <DashedButton
          {...buttonProps}
          label={t('editorial.photo.addCover')}
          style={styles.photo}
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.tiny},
  photo: {height: 148, borderRadius: radii.card},
  changeButton: {
    position: 'absolute',
    right: spacing.small,
    bottom: spacing.small,
  },
});
