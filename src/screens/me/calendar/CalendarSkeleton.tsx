import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {useColumnWidth} from '../../../lib/hooks/useColumnWidth';
import {radii, sizes, spacing} from '../../../styles/tokens';
import {DAYS_PER_WEEK} from './DayCell';

const WEEK_COUNT = 5;
const CELL_GAP = 6;

export const CalendarSkeleton = () => {
  const cellSize = useColumnWidth(DAYS_PER_WEEK, CELL_GAP);

  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="45%" height={24} />
      <View style={styles.grid}>
        {range(WEEK_COUNT * DAYS_PER_WEEK).map(index => (
          <SkeletonBlock
            key={index}
            width={cellSize}
            height={cellSize}
            radius={radii.field}
          />
        ))}
      </View>
      <SkeletonBlock width="40%" height={18} />
      <SkeletonBlock height={78} radius={radii.card} />
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  skeleton: {gap: spacing.large, padding: sizes.screenMargin},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CELL_GAP,
    marginTop: spacing.xxlarge,
  },
});
