import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import type {CurrentUser} from '../../lib/api/generated';
import {countCharacters} from '../../lib/domain/textInput';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {createThemedStyles} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';

interface ProfileHeaderProps {
  user: CurrentUser;
}

const MAX_HEADLINE_LENGTH = 13;

export const ProfileHeader = ({user}: ProfileHeaderProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const isNicknameLong =
    countCharacters(user.nickname ?? '') > MAX_HEADLINE_LENGTH;

  return (
    <View style={styles.header}>
      <AppPressable
        accessibilityHint={t('auth.profile.editTitle')}
        onPress={() => navigation.navigate('ProfileEditor')}
        style={styles.profile}>
        <View>
          <Avatar user={user} size={64} />
          <View style={styles.editMark}>
            <Icon icon={faPen} size={9} color="onPrimary" />
          </View>
        </View>
        <View style={styles.texts}>
          <AppText
            variant={isNicknameLong ? 'cardTitle' : 'headline'}
            maxFontSizeMultiplier={1.4}>
            {user.nickname}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('me.memberSince', {
              month: formatDate(user.createdAt, 'monthYear'),
            })}
          </AppText>
        </View>
      </AppPressable>
      <IconButton
        icon={faGear}
        variant="muted"
        label={t('me.settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  profile: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14},
  editMark: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  texts: {flex: 1},
}));
