import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Photo} from '../../../components/Photo';
import {Skeleton} from '../../../components/Skeleton';
import type {PhotoResponse} from '../../../lib/api/generated';
import type {ArticleBlock} from '../../../lib/domain/articles';
import {isHttpsUrl} from '../../../lib/domain/httpsUrls';
import {useToast} from '../../../lib/hooks/useToast';
import {usePlatform} from '../../../lib/platform/PlatformContext';
import {useColors} from '../../../styles/theme';
import {radii, sizes} from '../../../styles/tokens';
import {ParagraphPlaceholder} from '../ArticleSkeletons';
import {PAGE_SCRIPT, type PageLayout, type PageMessage} from './pageScript';
import {renderArticleHtml} from './renderArticleHtml';
import {useTextSize} from './useTextSize';

interface ArticleBodyProps {
  blocks: ArticleBlock[];
  /** The known photo sizes. Any other photo is measured when it loads. */
  photos: PhotoResponse[];
  onPhotoPress: (photoId: string) => void;
}

/**
 * A web view as high as its content, so that it scrolls with the screen. Photos are native views
 * over the page: they use the app's image cache and session, and the page needs neither.
 */
export const ArticleBody = ({
  blocks,
  photos,
  onPhotoPress,
}: ArticleBodyProps) => {
  const {
    t,
    i18n: {language},
  } = useTranslation();
  const {HtmlView, device} = usePlatform();
  const colors = useColors();
  const showToast = useToast();
  const {textScale} = useTextSize();
  const windowHeight = useWindowDimensions().height;
  const [layout, setLayout] = useState<PageLayout | null>(null);
  const [measuredRatios, setMeasuredRatios] = useState<Record<string, number>>(
    {},
  );

  const html = useMemo(() => {
    const aspectRatioByPhotoId = {
      ...measuredRatios,
      ...Object.fromEntries(
        photos.map(({id, width, height}) => [id, width / height]),
      ),
    };
    return renderArticleHtml(blocks, {
      t,
      language,
      colors,
      textScale,
      aspectRatioByPhotoId,
    });
  }, [blocks, colors, language, measuredRatios, photos, t, textScale]);

  const handleMessage = (data: string) => {
    const message: PageMessage = JSON.parse(data);
    if (message.type === 'layout') {
      setLayout(message);
    } else if (message.type === 'photoPress') {
      onPhotoPress(message.photoId);
    } else if (isHttpsUrl(message.url)) {
      device
        .openUrl(message.url)
        .catch(() => showToast(t('articles.linkFailed')));
    }
  };

  return (
    <View style={{height: layout?.height ?? windowHeight}}>
      <HtmlView
        html={html}
        script={PAGE_SCRIPT}
        label={t('articles.body')}
        onMessage={handleMessage}
      />
      {layout?.photoSlots.map(({photoId, frame}, index) => (
        <Photo
          key={index}
          photoId={photoId}
          displayWidth={frame.width}
          onLoad={({source}) =>
            setMeasuredRatios(ratios => ({
              [photoId]: source.width / source.height,
              ...ratios,
            }))
          }
          style={[styles.photo, frame]}
        />
      ))}
      {layout === null && (
        <View
          style={[styles.placeholder, {backgroundColor: colors.background}]}>
          <Skeleton>
            <ParagraphPlaceholder />
          </Skeleton>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // A press reaches the page's button, which also gives a screen reader the photo's description.
  photo: {
    position: 'absolute',
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  placeholder: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: sizes.screenMargin,
  },
});
