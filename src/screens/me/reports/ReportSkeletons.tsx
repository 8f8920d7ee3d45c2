import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {radii, sizes, spacing} from '../../../styles/tokens';

export const ReportSkeleton = () => (
  <Skeleton style={styles.screen}>
    <View style={styles.hero}>
      <SkeletonBlock width={200} height={200} />
      <SkeletonBlock width={110} height={12} />
      <SkeletonBlock width={200} height={32} />
      <SkeletonBlock width="80%" height={16} />
    </View>
    <SkeletonBlock height={72} radius={radii.card} />
    <SkeletonBlock height={176} radius={radii.card} />
    <SkeletonBlock height={120} radius={radii.card} />
  </Skeleton>
);

export const ReportHistorySkeleton = () => (
  <Skeleton style={styles.screen}>
    <SkeletonBlock width={150} height={22} />
    {range(7).map(index => (
      <SkeletonBlock key={index} height={90} radius={radii.card} />
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.medium,
    padding: sizes.screenMargin,
  },
  hero: {alignItems: 'center', gap: spacing.medium, marginBottom: 28},
});
