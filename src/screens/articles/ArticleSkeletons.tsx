import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {radii, sizes, spacing} from '../../styles/tokens';
import {LEAD_COVER_ASPECT_RATIO, THUMBNAIL_SIZE} from './ArticleTeasers';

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

const LeadPlaceholder = () => (
  <View style={styles.lead}>
    <SkeletonBlock
      height={useColumnWidth() / LEAD_COVER_ASPECT_RATIO}
      radius={radii.photo}
    />
    <HeadlinePlaceholder />
  </View>
);

export const ArticleListSkeleton = () => (
  <Skeleton style={styles.screen}>
    <LeadPlaceholder />
    {range(3).map(index => (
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

export const ArticleDetailSkeleton = () => (
  <Skeleton style={styles.screen}>
    <LeadPlaceholder />
    <ParagraphPlaceholder />
    <ParagraphPlaceholder />
  </Skeleton>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: spacing.xxlarge,
    overflow: 'hidden',
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.tiny,
  },
  lead: {gap: spacing.large},
  headline: {flexGrow: 1, gap: spacing.medium},
  paragraph: {gap: spacing.large, paddingTop: spacing.small},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.large},
});
