import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {radii, sizes, spacing} from '../../../styles/tokens';
import {cardStyles, THUMBNAIL_SIZE} from './cardStyles';

export const ModerationSkeleton = () => (
  <Skeleton style={styles.skeleton}>
    {range(3).map(index => (
      <Card key={index} style={cardStyles.card}>
        <View style={cardStyles.header}>
          <SkeletonBlock
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
            radius={radii.field}
          />
          <View style={styles.texts}>
            <SkeletonBlock width="70%" height={16} />
            <SkeletonBlock width="45%" height={12} />
          </View>
        </View>
        <SkeletonBlock height={sizes.touchTarget} />
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: sizes.screenMargin,
  },
  texts: {flex: 1, gap: spacing.medium},
});
