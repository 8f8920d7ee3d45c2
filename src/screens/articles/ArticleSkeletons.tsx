import range from 'lodash/range';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {radii, sizes, spacing} from '../../styles/tokens';
import {
  HERO_COVER_ASPECT_RATIO,
  LEAD_COVER_ASPECT_RATIO,
  THUMBNAIL_SIZE,
} from './ArticleCover';

interface ArticleListSkeletonProps {
  hasLeadStory: boolean;
}

const LINE_WIDTHS = ['100%', '94%', '98%', '90%', '96%', '58%'] as const;

const HeadlinePlaceholder = () => (
  <View style={styles.headline}>
    <SkeletonBlock width={88} height={12} />
    <SkeletonBlock width="92%" height={20} />
    <SkeletonBlock width="60%" height={20} />
  </View>
);

export const ParagraphPlaceholder = () => (
  <View style={styles.paragraph}>
    {LINE_WIDTHS.map(width => (
      <SkeletonBlock key={width} width={width} height={12} />
    ))}
  </View>
);

export const ArticleListSkeleton = ({
  hasLeadStory,
}: ArticleListSkeletonProps) => {
  const coverHeight = useColumnWidth() / LEAD_COVER_ASPECT_RATIO;

  return (
    <Skeleton style={styles.list}>
      {hasLeadStory && (
        <View style={styles.lead}>
          <SkeletonBlock height={coverHeight} radius={radii.photo} />
          <HeadlinePlaceholder />
        </View>
      )}
      {range(4).map(index => (
        <View key={index} style={styles.row}>
          <HeadlinePlaceholder />
          <SkeletonBlock
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
            radius={radii.card}
          />
        </View>
      ))}
    </Skeleton>
  );
};

export const ArticleDetailSkeleton = () => {
  const coverHeight = useWindowDimensions().width / HERO_COVER_ASPECT_RATIO;

  return (
    <Skeleton style={styles.detail}>
      <SkeletonBlock height={coverHeight} radius={0} />
      <View style={styles.detailTexts}>
        <HeadlinePlaceholder />
        <ParagraphPlaceholder />
        <ParagraphPlaceholder />
      </View>
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: spacing.xxlarge,
    overflow: 'hidden',
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.tiny,
  },
  lead: {gap: spacing.large},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.large},
  detail: {flex: 1, overflow: 'hidden'},
  detailTexts: {
    gap: spacing.xlarge,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xlarge,
  },
  headline: {flexGrow: 1, gap: spacing.medium},
  paragraph: {gap: spacing.large, paddingTop: spacing.small},
});
