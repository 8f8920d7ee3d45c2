import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Photo} from '../../../components/Photo';
import {StatRow} from '../../../components/StatRow';
import type {DiaryEntry} from '../../../lib/domain/diary';
import {
  countProjectDays,
  getFirstAndLastPhoto,
} from '../../../lib/domain/projectSummary';
import {useColumnWidth} from '../../../lib/hooks/useColumnWidth';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {spacing} from '../../../styles/tokens';

interface FinishedSummaryProps {
  entry: DiaryEntry;
}

const PHOTO_KINDS = ['first', 'last'] as const;

const PhotoComparison = ({entry}: FinishedSummaryProps) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const navigation = useNavigation();
  const photoWidth = useColumnWidth(2);
  const photos = getFirstAndLastPhoto(entry.steps);
  if (!photos) {
    return null;
  }

  const openViewer = (initialIndex: number) =>
    navigation.navigate('PhotoViewer', {
      photoIds: [photos.first.photoId, photos.last.photoId],
      initialIndex,
      coverProjectId: entry.project.id,
    });

  return (
    <View style={styles.photos}>
      {PHOTO_KINDS.map((kind, index) => (
        <AppPressable
          key={kind}
          onPress={() => openViewer(index)}
          style={styles.photoButton}>
          <Photo
            photoId={photos[kind].photoId}
            displayWidth={photoWidth}
            style={StyleSheet.absoluteFill}
          />
          <Badge
            label={t(`diaryTools.summary.photo.${kind}`, {
              date: formatShortDate(photos[kind].date),
            })}
            backgroundColor="surface"
          />
        </AppPressable>
      ))}
    </View>
  );
};

/** A finished project's first and last photo, with its days, steps and rows. */
export const FinishedSummary = ({entry}: FinishedSummaryProps) => {
  const {t} = useTranslation();
  const {project, steps} = entry;

  // A total that the knitter never recorded is omitted rather than shown as 0.
  const buildStat = (name: 'days' | 'steps' | 'rows', count: number | null) =>
    count
      ? {label: t(`diaryTools.summary.${name}`, {count}), value: count}
      : null;
  const stats = compact([
    buildStat('days', countProjectDays(project, steps)),
    buildStat('steps', project.stepCount),
    buildStat('rows', project.rowsDone),
  ]);
  if (stats.length === 0) {
    return null;
  }

  return (
    <Card>
      <PhotoComparison entry={entry} />
      <StatRow stats={stats} />
    </Card>
  );
};

const styles = StyleSheet.create({
  photos: {flexDirection: 'row', gap: 2},
  photoButton: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.small,
  },
});
