import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {radii, sizes, spacing} from '../../styles/tokens';

export const FeedSkeleton = () => {
  const photoSize = useColumnWidth();

  return (
    <Skeleton style={styles.skeleton}>
      {range(2).map(index => (
        <View key={index} style={styles.card}>
          <View style={styles.author}>
            <SkeletonBlock width={32} height={32} />
            <SkeletonBlock width={130} height={14} />
          </View>
          <SkeletonBlock height={photoSize} radius={radii.photo} />
          <SkeletonBlock width="50%" height={20} />
          <SkeletonBlock width="72%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.xlarge,
    overflow: 'hidden',
    paddingHorizontal: sizes.screenMargin,
    paddingTop: 10,
  },
  card: {gap: 10},
  author: {flexDirection: 'row', alignItems: 'center', gap: 10},
});
