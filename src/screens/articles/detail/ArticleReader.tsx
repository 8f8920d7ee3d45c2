import {faFont} from '@fortawesome/free-solid-svg-icons/faFont';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {
  type HeroButtonVariant,
  HeroHeader,
} from '../../../components/HeroHeader';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import type {PhotoResponse} from '../../../lib/api/generated';
import {
  type ArticleContent,
  listArticlePhotoIds,
} from '../../../lib/domain/articles';
import {useHeroScroll} from '../../../lib/hooks/useHeroScroll';
import {useSheet} from '../../../lib/hooks/useSheet';
import {sizes, spacing} from '../../../styles/tokens';
import {ArticleCover, HERO_COVER_ASPECT_RATIO} from '../ArticleCover';
import {ArticleHeadline} from '../ArticleHeadline';
import {ArticleBody} from '../body/ArticleBody';
import {RelatedPatternCard} from './RelatedPatternCard';
import {TextSizeSheet} from './TextSizeSheet';

interface ArticleReaderProps {
  article: ArticleContent & {photos?: PhotoResponse[]};
  details: string;
  banner?: ReactNode;
  onPatternPress: (pattern: string) => void;
  /** Adds an Edit button to the header. */
  onEdit?: () => void;
  /** Follows the end of the article. */
  children?: ReactNode;
}

/** A whole article as one scrolling page, for Article detail and the editor's preview. */
export const ArticleReader = ({
  article,
  details,
  banner,
  onPatternPress,
  onEdit,
  children,
}: ArticleReaderProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const textSizeSheet = useSheet();
  const {width} = useWindowDimensions();
  const {isCollapsed, handleScroll} = useHeroScroll(
    width / HERO_COVER_ASPECT_RATIO,
  );
  const {coverPhotoId, relatedPattern} = article;

  const openPhoto = (photoId: string) => {
    const photoIds = listArticlePhotoIds(article);
    navigation.navigate('PhotoViewer', {
      photoIds,
      initialIndex: photoIds.indexOf(photoId),
    });
  };

  const renderActions = (variant: HeroButtonVariant) => (
    <>
      {onEdit && (
        <IconButton
          icon={faPen}
          iconSize={16}
          variant={variant}
          label={t('common.edit')}
          onPress={onEdit}
        />
      )}
      <IconButton
        icon={faFont}
        iconSize={16}
        variant={variant}
        label={t('articles.textSize.title')}
        onPress={textSizeSheet.open}
      />
    </>
  );

  const cover = (
    <ArticleCover
      photoId={coverPhotoId}
      displayWidth={width}
      style={styles.cover}
    />
  );

  return (
    <Screen isFullBleed>
      <HeroHeader
        title={article.title}
        isCollapsed={isCollapsed}
        renderActions={renderActions}
      />
      <ScreenScrollView
        // From Android 12, the overscroll stretch crashes a ScrollView that holds a web view.
        overScrollMode="never"
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}>
        <View style={styles.fullBleed}>
          {coverPhotoId ? (
            <AppPressable
              aria-label={t('articles.cover')}
              onPress={() => openPhoto(coverPhotoId)}>
              {cover}
            </AppPressable>
          ) : (
            cover
          )}
        </View>
        {banner}
        <ArticleHeadline
          article={article}
          details={details}
          role="heading"
          variant="headline"
          style={styles.title}
        />
        <View style={styles.fullBleed}>
          <ArticleBody
            blocks={article.bodyJson}
            photos={article.photos ?? []}
            onPhotoPress={openPhoto}
          />
        </View>
        <View style={styles.footer}>
          {relatedPattern ? (
            <RelatedPatternCard
              pattern={relatedPattern}
              onPress={() => onPatternPress(relatedPattern)}
            />
          ) : null}
          {children}
        </View>
      </ScreenScrollView>
      <TextSizeSheet controller={textSizeSheet} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  fullBleed: {marginHorizontal: -sizes.screenMargin},
  cover: {aspectRatio: HERO_COVER_ASPECT_RATIO, marginBottom: spacing.tiny},
  title: {marginVertical: spacing.tiny, fontSize: 28, lineHeight: 34},
  footer: {gap: spacing.xxlarge, marginTop: spacing.medium},
});
