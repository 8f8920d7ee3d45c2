import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {SignOutSheet} from '../../../components/SignOutSheet';
import {useAppSelector} from '../../../lib/hooks/store';
import {useSheet} from '../../../lib/hooks/useSheet';
import {usePlatform} from '../../../lib/platform/PlatformContext';
import {selectUser} from '../../../lib/store/sessionSlice';
import type {RootScreenProps} from '../../../navigation/types';
import {ReportNotificationRow} from '../reports/ReportNotificationRow';
import {ExportRow} from './ExportRow';
import {LanguageRow} from './LanguageRow';
import {SettingsSection} from './SettingsSection';

export const SettingsScreen = ({navigation}: RootScreenProps<'Settings'>) => {
  const {t} = useTranslation();
  const {device} = usePlatform();
  const user = useAppSelector(selectUser);
  const signOutSheet = useSheet();
  if (!user) {
    return null;
  }

  return (
    <Screen>
      <NavigationHeader title={t('me.settings.title')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SettingsSection title={t('me.settings.account')}>
          <ListRow
            icon={faUser}
            title={t('me.settings.profile')}
            value={user.nickname ?? undefined}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
          <ListRow
            icon={faEnvelope}
            title={t('auth.email')}
            subtitle={user.email}
          />
        </SettingsSection>

        <SettingsSection title={t('me.settings.preferences')}>
          <ReportNotificationRow />
          <LanguageRow language={user.locale} />
        </SettingsSection>

        <SettingsSection title={t('me.settings.data')}>
          <ExportRow />
          <ListRow
            icon={faBan}
            title={t('me.blocked.title')}
            onPress={() => navigation.navigate('BlockedKnitters')}
          />
          <ListRow
            icon={faShieldHalved}
            title={t('legal.privacy.title')}
            onPress={() => navigation.navigate('Legal', {page: 'privacy'})}
          />
          <ListRow
            icon={faFileLines}
            title={t('legal.terms.title')}
            onPress={() => navigation.navigate('Legal', {page: 'terms'})}
          />
        </SettingsSection>

        <ListCard>
          <ListRow
            icon={faRightFromBracket}
            title={t('me.settings.signOut')}
            onPress={signOutSheet.open}
          />
          <ListRow
            icon={faTrash}
            title={t('me.deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>

        <AppText variant="caption" color="textMuted" align="center">
          {t('me.settings.version', {version: device.getAppVersion()})}
        </AppText>
      </ScreenScrollView>
      <SignOutSheet controller={signOutSheet} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: 0},
});
