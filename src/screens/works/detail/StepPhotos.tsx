import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {Photo} from '../../../components/Photo';
import {radii} from '../../../styles/tokens';
import {FailedPhotoOverlay} from '../FailedPhotoOverlay';

export interface StepPhotosProps {
  photoIds: string[];
  failedPhotoIds?: string[];
  width: number;
  onPhotoPress: (photoId: string) => void;
  onPhotoRetry?: (photoId: string) => void;
}

const PHOTO_GAP = 6;
const ASPECT_RATIO_BY_ROW_LENGTH: Record<number, number> = {
  1: 1.15,
  2: 0.84,
  3: 0.84,
};

/** Up to three photos share one row; more are split over two, so that no row has a gap. */
const splitIntoRows = (photoIds: string[]): string[][] => {
  const firstRowLength = Math.floor(photoIds.length / 2);
  return photoIds.length <= 3
    ? [photoIds]
    : [photoIds.slice(0, firstRowLength), photoIds.slice(firstRowLength)];
};

export const StepPhotos = ({
  photoIds,
  failedPhotoIds = [],
  width,
  onPhotoPress,
  onPhotoRetry,
}: StepPhotosProps) => {
  const {t} = useTranslation();
  const allPhotoIds = [...photoIds, ...failedPhotoIds];
  if (allPhotoIds.length === 0) {
    return null;
  }

  const renderPhoto = (photoId: string, rowLength: number) => {
    const photo = (
      <Photo
        photoId={photoId}
        displayWidth={width / rowLength}
        style={[
          styles.photo,
          {aspectRatio: ASPECT_RATIO_BY_ROW_LENGTH[rowLength] ?? 1},
        ]}
      />
    );

    return failedPhotoIds.includes(photoId) ? (
      <View key={photoId} style={styles.cell}>
        {photo}
        <FailedPhotoOverlay onRetry={() => onPhotoRetry?.(photoId)} />
      </View>
    ) : (
      <AppPressable
        key={photoId}
        aria-label={t('works.photos.open', {
          position: photoIds.indexOf(photoId) + 1,
        })}
        onPress={() => onPhotoPress(photoId)}
        style={styles.cell}>
        {photo}
      </AppPressable>
    );
  };

  return (
    <View style={styles.rows}>
      {splitIntoRows(allPhotoIds).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(photoId => renderPhoto(photoId, row.length))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {gap: PHOTO_GAP},
  row: {flexDirection: 'row', gap: PHOTO_GAP},
  cell: {flex: 1},
  photo: {width: '100%', borderRadius: radii.field},
});
