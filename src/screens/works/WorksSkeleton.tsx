import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {radii, sizes, spacing} from '../../styles/tokens';
import {COVER_ASPECT_RATIO, TILE_GAP} from './ProjectTile';

const CHIP_WIDTHS = [60, 92, 112];

export const WorksSkeleton = () => {
  const tileWidth = useColumnWidth(2, TILE_GAP);

  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map(width => (
          <SkeletonBlock key={width} width={width} height={sizes.chip} />
        ))}
      </View>
      <View style={styles.grid}>
        {range(6).map(index => (
          <View key={index} style={[styles.tile, {width: tileWidth}]}>
            <SkeletonBlock
              height={tileWidth / COVER_ASPECT_RATIO}
              radius={radii.card}
            />
            <SkeletonBlock width="65%" height={16} />
            <SkeletonBlock height={10} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.medium,
    overflow: 'hidden',
    padding: sizes.screenMargin,
    paddingTop: spacing.xlarge,
  },
  chips: {flexDirection: 'row', gap: spacing.small},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: TILE_GAP,
    rowGap: spacing.xlarge,
  },
  tile: {gap: 10},
});
