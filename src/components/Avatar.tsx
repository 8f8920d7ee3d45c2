import sumBy from 'lodash/sumBy';
import {StyleSheet, Text, View} from 'react-native';

import LogoMark from '../../assets/icons/logo_mark.svg';
import type {UserSummary} from '../lib/api/generated';
import {avatarColors, fonts, lightColors} from '../styles/tokens';
import {Photo} from './Photo';

interface AvatarProps {
  user: Pick<UserSummary, 'nickname' | 'avatarPhotoId'>;
  size: number;
}

export const Avatar = ({user, size}: AvatarProps) => {
  const shape = {width: size, height: size, borderRadius: size / 2};
  if (user.avatarPhotoId) {
    return (
      <Photo photoId={user.avatarPhotoId} displayWidth={size} style={shape} />
    );
  }

  const characters = Array.from(user.nickname ?? '');
  const colorIndex =
    sumBy(characters, character => character.charCodeAt(0)) %
    avatarColors.length;

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        shape,
        {backgroundColor: avatarColors[colorIndex]},
      ]}>
      {user.nickname ? (
        <Text
          allowFontScaling={false}
          style={[styles.initial, {fontSize: size * 0.44}]}>
          {characters[0]?.toUpperCase()}
        </Text>
      ) : (
        <LogoMark width={size / 2} height={size / 2} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
  // The circle is pastel in both themes.
  initial: {fontFamily: fonts.serif, color: lightColors.text},
});
