import clamp from 'lodash/clamp';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  type PressableStateCallbackType,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Photo} from '../../../components/Photo';
import type {ProjectCard} from '../../../lib/api/generated';
import {useColumnWidth} from '../../../lib/hooks/useColumnWidth';
import {useLike} from '../../../lib/hooks/useLike';
import {useRequireSignIn} from '../../../lib/hooks/useRequireSignIn';
import {radii, spacing} from '../../../styles/tokens';
import {HeartBurst} from './HeartBurst';
import {SwatchCover} from './SwatchCover';
import {useDoubleTap} from './useDoubleTap';

interface PhotoCarouselProps {
  project: ProjectCard;
  onPress: () => void;
}

// Every scroll gesture starts on a photo, so `AppPressable`'s stronger dimming would flicker.
const getPressedStyle = ({pressed}: PressableStateCallbackType) =>
  pressed && styles.pressed;

const PhotoPager = ({project, onPress}: PhotoCarouselProps) => {
  const {t} = useTranslation();
  const size = useColumnWidth();
  const [scrollIndex, setScrollIndex] = useState(0);
  const total = project.photoIds.length;
  const currentIndex = clamp(scrollIndex, 0, total - 1);

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        scrollsToTop={false}
        scrollEnabled={total > 1}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setScrollIndex(Math.round(nativeEvent.contentOffset.x / size))
        }
        style={{width: size}}>
        {project.photoIds.map((photoId, index) => (
          <Pressable
            key={photoId}
            role="button"
            aria-label={t('feed.card.photo', {
              title: project.title,
              number: index + 1,
              total,
            })}
            onPress={onPress}
            style={getPressedStyle}>
            <View style={{width: size, height: size}}>
              {/* A photo downloads when it is one swipe away. */}
              {index <= currentIndex + 1 && (
                <Photo
                  photoId={photoId}
                  displayWidth={size}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
          </Pressable>
        ))}
      </ScrollView>
      {total > 1 && (
        <View aria-hidden style={styles.position}>
          <Badge
            label={t('feed.card.photoPosition', {
              number: currentIndex + 1,
              total,
            })}
            color="onScrim"
            backgroundColor="scrim"
          />
        </View>
      )}
    </>
  );
};

/** A card's swipeable photos, or its swatch. One tap calls `onPress`; two taps like the project. */
export const PhotoCarousel = ({project, onPress}: PhotoCarouselProps) => {
  const width = useColumnWidth();
  const {isOwnProject, setIsLiked} = useLike(project);
  const requireSignIn = useRequireSignIn();
  const [doubleTapCount, setDoubleTapCount] = useState(0);

  const likeProject = () => {
    setDoubleTapCount(count => count + 1);
    setIsLiked(true);
  };
  const handleTap = useDoubleTap(onPress, () => requireSignIn(likeProject));
  const handlePress = isOwnProject ? onPress : handleTap;

  return (
    <View style={[styles.frame, {width}]}>
      {project.photoIds.length > 0 ? (
        <PhotoPager project={project} onPress={handlePress} />
      ) : (
        <Pressable
          role="button"
          aria-label={project.title}
          onPress={handlePress}
          style={getPressedStyle}>
          <SwatchCover project={project} width={width} />
        </Pressable>
      )}
      {doubleTapCount > 0 && <HeartBurst key={doubleTapCount} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', borderRadius: radii.photo},
  pressed: {opacity: 0.92},
  position: {
    position: 'absolute',
    top: spacing.medium,
    right: spacing.medium,
    pointerEvents: 'none',
  },
});
