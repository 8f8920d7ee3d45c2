import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import type {UserSummary} from '../../lib/api/generated';
import {usePushScreen} from '../../navigation/usePushScreen';
import {sizes} from '../../styles/tokens';

interface KnitterLinkProps {
  user: UserSummary;
  avatarSize: number;
}

/** An avatar and nickname that open the user's page. */
export const KnitterLink = ({user, avatarSize}: KnitterLinkProps) => {
  const {t} = useTranslation();
  const pushScreen = usePushScreen();

  return (
    <AppPressable
      onPress={() => pushScreen('Knitter', {userId: user.id})}
      style={styles.link}>
      <Avatar user={user} size={avatarSize} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.nickname}>
        {user.nickname ?? t('feed.knitter.unnamed')}
      </AppText>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  nickname: {flexShrink: 1},
});
