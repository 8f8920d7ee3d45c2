import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {ListRow} from '../../../components/ListRow';
import {Toggle} from '../../../components/Toggle';
import {useUpdateProfileMutation} from '../../../lib/api/generated';
import {useAppSelector} from '../../../lib/hooks/store';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import {useToast} from '../../../lib/hooks/useToast';
import {usePlatform} from '../../../lib/platform/PlatformContext';
import {selectUser} from '../../../lib/store/sessionSlice';
import {spacing} from '../../../styles/tokens';
import {NotificationInvitation} from './NotificationInvitation';
import {useNotificationPermission} from './useNotificationPermission';

export const ReportNotificationRow = () => {
  const {t} = useTranslation();
  const {permissions} = usePlatform();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const user = useAppSelector(selectUser);
  const {permission, requestPermission} = useNotificationPermission();
  const [updateProfile, {isLoading, originalArgs}] = useUpdateProfileMutation();

  // The toggle moves at once, and moves back if the request fails.
  const profile = isLoading ? originalArgs?.userUpdateRequest : user;
  const isOn = profile?.notifyReports ?? false;
  const needsPermission = isOn && permission && permission !== 'granted';

  const handleChange = async (notifyReports: boolean) => {
    const {error} = await updateProfile({userUpdateRequest: {notifyReports}});
    if (error) {
      showToast(getErrorMessage(error));
    } else if (notifyReports && permission === 'requestable') {
      await requestPermission();
    }
  };

  return (
    <View>
      <ListRow
        icon={faBell}
        title={t('reports.notification.setting')}
        trailing={
          <Toggle
            label={t('reports.notification.setting')}
            isOn={isOn}
            onChange={handleChange}
          />
        }
      />
      {needsPermission && (
        <View style={styles.notice}>
          {permission === 'blocked' ? (
            <Banner
              icon={faBellSlash}
              message={t('reports.notification.blocked')}
              detail={t('common.openSettings')}
              onPress={() => permissions.openSettings()}
            />
          ) : (
            <NotificationInvitation />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {padding: spacing.small, paddingTop: 0},
});
