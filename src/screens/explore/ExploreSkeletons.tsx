import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {radii, sizes, spacing} from '../../styles/tokens';
import {ROW_COVER_SIZE, TILE_COVER_SIZE} from './RankedProject';

export const ExploreSkeleton = () => (
  <Skeleton style={styles.skeleton}>
    <SkeletonBlock width={164} height={22} />
    <View style={styles.row}>
      {range(3).map(index => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock {...TILE_COVER_SIZE} radius={radii.photo} />
          <SkeletonBlock width={130} height={16} />
          <SkeletonBlock width={90} height={12} />
        </View>
      ))}
    </View>
    <SkeletonBlock width={200} height={22} />
    <SkeletonBlock height={300} radius={radii.card} />
  </Skeleton>
);

export const PopularProjectsSkeleton = () => (
  <Skeleton style={styles.skeleton}>
    {range(8).map(index => (
      <View key={index} style={styles.row}>
        <SkeletonBlock width={28} height={28} />
        <SkeletonBlock {...ROW_COVER_SIZE} radius={radii.card} />
        <View style={styles.texts}>
          <SkeletonBlock width="75%" height={16} />
          <SkeletonBlock width="50%" height={12} />
        </View>
      </View>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.medium,
    overflow: 'hidden',
    padding: sizes.screenMargin,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  tile: {gap: 10, marginBottom: spacing.large},
  texts: {flex: 1, gap: 10},
});
