import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {Photo} from '../../../components/Photo';
import {SectionHeader} from '../../../components/SectionHeader';
import type {ReportPhoto} from '../../../lib/api/generated';
import {useColumnWidth} from '../../../lib/hooks/useColumnWidth';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {radii, spacing} from '../../../styles/tokens';

interface WeekPhotosProps {
  photos: ReportPhoto[];
}

const MAX_TILE_COUNT = 9;
const TILE_GAP = spacing.small;

/** Up to four photos fill their rows. */
const getColumnCount = (photoCount: number): number =>
  photoCount === 4 ? 2 : Math.min(photoCount, 3);

export const WeekPhotos = ({photos}: WeekPhotosProps) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const navigation = useNavigation();
  const width = useColumnWidth(getColumnCount(photos.length), TILE_GAP);
  const aspectRatio = photos.length === 1 ? 4 / 3 : 1;

  const openViewer = (initialIndex: number) =>
    navigation.navigate('PhotoViewer', {
      photoIds: photos.map(photo => photo.id),
      initialIndex,
    });

  const seeAllAction = {
    label: t('reports.photos.seeAll', {value: photos.length}),
    onPress: () => openViewer(0),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('reports.photos.title')}
        action={photos.length > MAX_TILE_COUNT ? seeAllAction : undefined}
      />
      <View style={styles.grid}>
        {photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
          <AppPressable
            key={photo.id}
            aria-label={`${photo.projectTitle}, ${formatDate(photo.date, 'weekday')}`}
            onPress={() => openViewer(index)}>
            <Photo
              photoId={photo.id}
              displayWidth={width}
              style={[styles.photo, {width, aspectRatio}]}
            />
          </AppPressable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.medium, marginTop: spacing.medium},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
  photo: {borderRadius: radii.field},
});
