import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import type {ArticleSummary} from '../../lib/api/generated';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {joinDetails} from '../../lib/i18n/formatters';
import {radii, spacing} from '../../styles/tokens';
import {ArticleCover} from '../articles/ArticleCover';

export interface EditorArticle extends Pick<
  ArticleSummary,
  'id' | 'title' | 'kind' | 'coverPhotoId'
> {
  status: 'unsaved' | 'draft' | 'published';
  updatedAt?: string;
}

interface EditorArticleRowProps {
  article: EditorArticle;
  /** The first row of each status has the status as a heading. */
  hasHeading: boolean;
}

const COVER_SIZE = 64;

export const EditorArticleRow = ({
  article,
  hasHeading,
}: EditorArticleRowProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeTime} = useFormatters();

  return (
    <View style={styles.row}>
      {hasHeading && (
        <AppText
          role="heading"
          variant="label"
          color={article.status === 'unsaved' ? 'accent' : 'textMuted'}
          style={styles.heading}>
          {t(`editorial.status.${article.status}`)}
        </AppText>
      )}
      <AppPressable
        onPress={() =>
          navigation.navigate('ArticleEditor', {articleId: article.id})
        }>
        <Card style={styles.card}>
          <ArticleCover
            photoId={article.coverPhotoId}
            displayWidth={COVER_SIZE}
            style={styles.cover}
          />
          <View style={styles.texts}>
            <AppText variant="cardTitle" numberOfLines={2}>
              {article.title.trim() || t('articles.untitled')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails([
                t(`articles.kind.${article.kind}`),
                article.updatedAt && formatRelativeTime(article.updatedAt),
              ])}
            </AppText>
          </View>
          <AppText variant="control" color="primary">
            {t('common.edit')}
          </AppText>
        </Card>
      </AppPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.small, paddingBottom: spacing.small},
  heading: {marginTop: spacing.tiny},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    paddingRight: spacing.large,
  },
  cover: {width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.field},
  texts: {flex: 1},
});
