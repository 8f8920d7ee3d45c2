import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import range from 'lodash/range';
import without from 'lodash/without';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Field} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {Photo} from '../../../components/Photo';
import {PhotoPickerSheets} from '../../../components/PhotoPickerSheets';
import {Spinner} from '../../../components/Spinner';
import {useColumnWidth} from '../../../lib/hooks/useColumnWidth';
import type {PhotoPickerController} from '../../../lib/hooks/usePhotoPicker';
import {createThemedStyles} from '../../../styles/theme';
import {radii, spacing} from '../../../styles/tokens';
import {FailedPhotoOverlay} from '../FailedPhotoOverlay';
import {MAX_PHOTO_COUNT, type StepForm} from './stepForm';

interface StepPhotoFieldProps {
  form: StepForm;
  picker: PhotoPickerController;
}

const SOURCES = [
  {source: 'camera', icon: faCamera},
  {source: 'library', icon: faImages},
] as const;

export const StepPhotoField = ({
  form: {control},
  picker,
}: StepPhotoFieldProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const tileWidth = useColumnWidth(3, spacing.small);
  const {value: photoIds, onChange: setPhotoIds} = useController({
    control,
    name: 'photoIds',
  }).field;
  const {value: failedIds, onChange: setFailedIds} = useController({
    control,
    name: 'failedPhotoIds',
  }).field;

  const tileSize = {width: tileWidth, height: tileWidth};
  const allPhotoIds = [...photoIds, ...failedIds];
  const photoCount = allPhotoIds.length + picker.importCount;

  const removePhoto = (photoId: string) => {
    setPhotoIds(without(photoIds, photoId));
    setFailedIds(without(failedIds, photoId));
  };

  const retryPhoto = (photoId: string) => {
    setPhotoIds([...photoIds, photoId]);
    setFailedIds(without(failedIds, photoId));
  };

  return (
    <Field
      label={t('works.photos.title')}
      labelDetail={t('works.photos.position', {
        position: photoCount,
        total: MAX_PHOTO_COUNT,
      })}>
      <View style={styles.grid}>
        {allPhotoIds.map((photoId, index) => (
          <View key={photoId}>
            <Photo
              photoId={photoId}
              label={t('works.photos.photo')}
              displayWidth={tileWidth}
              style={[styles.photo, tileSize]}
            />
            {failedIds.includes(photoId) && (
              <FailedPhotoOverlay onRetry={() => retryPhoto(photoId)} />
            )}
            <AppPressable
              aria-label={t('works.photos.remove', {position: index + 1})}
              onPress={() => removePhoto(photoId)}
              style={styles.removeButton}>
              <View style={styles.removeCircle}>
                <Icon icon={faXmark} size={12} color="onScrim" />
              </View>
            </AppPressable>
          </View>
        ))}
        {range(picker.importCount).map(index => (
          <View key={index} style={[styles.emptyTile, tileSize]}>
            <Spinner />
          </View>
        ))}
        {photoCount < MAX_PHOTO_COUNT && (
          <View style={[styles.sourceButtons, {flexBasis: 2 * tileWidth}]}>
            {SOURCES.map(({source, icon}) => (
              <AppPressable
                key={source}
                disabled={picker.importCount > 0}
                onPress={() => picker.pickFrom(source)}
                style={[styles.emptyTile, styles.sourceButton]}>
                <Icon icon={icon} size={20} color="primary" />
                <AppText
                  variant="label"
                  color="primary"
                  maxFontSizeMultiplier={1.5}>
                  {t(`works.photos.${source}`)}
                </AppText>
              </AppPressable>
            ))}
          </View>
        )}
      </View>
      <PhotoPickerSheets picker={picker} />
    </Field>
  );
};

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  photo: {borderRadius: radii.field},
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 6,
    paddingLeft: 14,
    paddingBottom: 14,
  },
  removeCircle: {
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlTrack,
  },
  // The two buttons wrap together, so they always have the same size.
  sourceButtons: {flexGrow: 1, flexDirection: 'row', gap: spacing.small},
  sourceButton: {flex: 1, minHeight: 84},
}));
