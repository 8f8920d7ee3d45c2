import {faHeart as faOutlinedHeart} from '@fortawesome/free-regular-svg-icons/faHeart';
import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {useFormatters} from '../lib/hooks/useFormatters';
import {type LikeableProject, useLike} from '../lib/hooks/useLike';
import {sizes} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface LikeButtonProps {
  project: LikeableProject;
  isCompact?: boolean;
}

const PULSE_TIMING = {duration: 120};

/** A heart with the like count. The user's own project shows only the count. */
export const LikeButton = ({project, isCompact}: LikeButtonProps) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {isLiked, isOwnProject, likeCount, setIsLiked} = useLike(project);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  const likes = t('knitting.likeCount', {count: likeCount});
  const color = isLiked ? 'accent' : 'textMuted';

  const handlePress = () => {
    scale.set(
      withSequence(
        withTiming(isLiked ? 0.8 : 1.3, PULSE_TIMING),
        withTiming(1, PULSE_TIMING),
      ),
    );
    setIsLiked(!isLiked);
  };

  if (isOwnProject) {
    return (
      <View style={styles.like}>
        <AppText variant="caption" color="textMuted">
          {likes}
        </AppText>
      </View>
    );
  }

  return (
    <AppPressable
      aria-label={t(isLiked ? 'feed.like.remove' : 'feed.like.add', {
        title: project.title,
        likes,
      })}
      onPress={handlePress}
      style={styles.like}>
      <Animated.View style={pulseStyle}>
        <Icon
          icon={isLiked ? faHeart : faOutlinedHeart}
          size={isCompact ? 16 : 21}
          color={color}
        />
      </Animated.View>
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={color}>
        {formatNumber(likeCount)}
      </AppText>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  like: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
