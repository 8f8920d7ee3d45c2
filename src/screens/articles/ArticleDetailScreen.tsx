import {useNavigation, useNavigationState} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import ArticlesIllustration from '../../../assets/illustrations/empty_articles.svg';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {BackButton, NavigationHeader} from '../../components/NavigationHeader';
import {OfflineCopyBanner} from '../../components/OfflineCopyBanner';
import {Screen} from '../../components/Screen';
import type {ArticleResponse} from '../../lib/api/generated';
import {useAppSelector} from '../../lib/hooks/store';
import {joinDetails} from '../../lib/i18n/formatters';
import {selectIsEditor} from '../../lib/store/sessionSlice';
import type {RootScreenProps} from '../../navigation/types';
import {useOpenTab} from '../../navigation/useOpenTab';
import {sizes} from '../../styles/tokens';
import {ArticleDetailSkeleton} from './ArticleSkeletons';
import {ArticleReader} from './detail/ArticleReader';
import {MoreArticles} from './detail/MoreArticles';
import {useArticle} from './detail/useArticle';
import {useArticleDetails} from './useArticleDetails';

interface PublishedArticleProps {
  article: ArticleResponse;
  banner: ReactNode;
}

const PublishedArticle = ({article, banner}: PublishedArticleProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isEditor = useAppSelector(selectIsEditor);
  // A link can open this screen above the editor. Two forms would overwrite each other's stored edit.
  const isEditing = useNavigationState(state =>
    state.routes.some(route => route.name === 'ArticleEditor'),
  );
  const details = useArticleDetails(article);
  const author = article.author?.nickname ?? t('articles.editors');

  const openEditor = () =>
    navigation.navigate('ArticleEditor', {articleId: article.id});

  return (
    <ArticleReader
      article={article}
      details={joinDetails([t('articles.byline', {author}), details])}
      banner={banner}
      onPatternPress={q => openTab({screen: 'Feed', params: {q}})}
      onEdit={isEditor && !isEditing ? openEditor : undefined}>
      <MoreArticles articleId={article.id} />
    </ArticleReader>
  );
};

const LoadingArticle = () => {
  const {top} = useSafeAreaInsets();

  return (
    <Screen isFullBleed>
      <ArticleDetailSkeleton />
      <NavigationHeader
        leading={<BackButton variant="surface" />}
        style={[styles.floatingHeader, {top}]}
      />
    </Screen>
  );
};

const UnavailableArticle = () => {
  const {t} = useTranslation();
  const openTab = useOpenTab();

  return (
    <EmptyState
      illustration={ArticlesIllustration}
      title={t('articles.unavailable.title')}
      message={t('articles.unavailable.message')}>
      <Button
        label={t('articles.showAll')}
        onPress={() => openTab({screen: 'Articles'})}
      />
    </EmptyState>
  );
};

export const ArticleDetailScreen = ({
  route,
}: RootScreenProps<'ArticleDetail'>) => {
  const {article, isUnavailable, savedAt, hasFailed, refetch} = useArticle(
    route.params.articleId,
  );

  if (article && !isUnavailable) {
    const banner = savedAt && (
      <OfflineCopyBanner savedAt={savedAt} onRetry={refetch} />
    );
    return (
      <PublishedArticle key={article.id} article={article} banner={banner} />
    );
  }

  if (!isUnavailable && !hasFailed) {
    return <LoadingArticle />;
  }

  return (
    <Screen>
      <NavigationHeader />
      {isUnavailable ? <UnavailableArticle /> : <LoadError onRetry={refetch} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  floatingHeader: {position: 'absolute', paddingHorizontal: sizes.screenMargin},
});
