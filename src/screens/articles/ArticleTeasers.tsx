import {StyleSheet} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import type {ArticleSummary} from '../../lib/api/generated';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {usePushScreen} from '../../navigation/usePushScreen';
import {radii, spacing} from '../../styles/tokens';
import {
  ArticleCover,
  LEAD_COVER_ASPECT_RATIO,
  THUMBNAIL_SIZE,
} from './ArticleCover';
import {ArticleHeadline} from './ArticleHeadline';
import {useArticleDetails} from './useArticleDetails';

interface ArticleTeaserProps {
  article: ArticleSummary;
}

const useOpenArticle = (articleId: string): (() => void) => {
  const pushScreen = usePushScreen();
  return () => pushScreen('ArticleDetail', {articleId});
};

export const LeadStory = ({article}: ArticleTeaserProps) => {
  const openArticle = useOpenArticle(article.id);
  const details = useArticleDetails(article);
  const coverWidth = useColumnWidth();

  return (
    <AppPressable onPress={openArticle} style={styles.lead}>
      <ArticleCover
        photoId={article.coverPhotoId}
        displayWidth={coverWidth}
        style={styles.leadCover}
      />
      <ArticleHeadline
        article={article}
        details={details}
        variant="headline"
        numberOfLines={4}
      />
    </AppPressable>
  );
};

export const ArticleRow = ({article}: ArticleTeaserProps) => {
  const openArticle = useOpenArticle(article.id);
  const details = useArticleDetails(article);

  return (
    <AppPressable onPress={openArticle} style={styles.row}>
      <ArticleHeadline
        article={article}
        details={details}
        variant="cardTitle"
        numberOfLines={3}
      />
      <ArticleCover
        photoId={article.coverPhotoId}
        displayWidth={THUMBNAIL_SIZE}
        style={styles.thumbnail}
      />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  lead: {
    gap: spacing.medium,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.large,
  },
  leadCover: {aspectRatio: LEAD_COVER_ASPECT_RATIO, borderRadius: radii.photo},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.large,
    paddingVertical: 14,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.card,
  },
});
