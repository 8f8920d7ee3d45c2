import range from 'lodash/range';
import {StyleSheet} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {radii, sizes, spacing} from '../../styles/tokens';

interface CardListSkeletonProps {
  cardHeight: number;
}

export const CardListSkeleton = ({cardHeight}: CardListSkeletonProps) => (
  <Skeleton style={styles.skeleton}>
    {range(5).map(index => (
      <SkeletonBlock key={index} height={cardHeight} radius={radii.card} />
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
});
