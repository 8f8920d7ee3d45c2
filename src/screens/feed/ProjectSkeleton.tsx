import {StyleSheet} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {radii, sizes, spacing} from '../../styles/tokens';

export const ProjectSkeleton = () => (
  <Skeleton style={styles.skeleton}>
    <SkeletonBlock height={210} radius={radii.photo} />
    <SkeletonBlock width="40%" height={20} />
    <SkeletonBlock width="65%" height={32} />
    <SkeletonBlock height={14} />
    <SkeletonBlock height={180} radius={radii.card} />
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: {gap: spacing.large, paddingHorizontal: sizes.screenMargin},
});
