import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {useAppSelector} from '../../../lib/hooks/store';
import {selectUser} from '../../../lib/store/sessionSlice';
import {useNotificationPermission} from './useNotificationPermission';

/** Offers the system's permission prompt, until the user has answered it. */
export const NotificationInvitation = () => {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);
  const {permission, requestPermission} = useNotificationPermission();
  if (!user?.notifyReports || permission !== 'requestable') {
    return null;
  }

  return (
    <Banner
      icon={faBell}
      tone="primary"
      message={t('reports.notification.invitation')}
      detail={t('reports.notification.allow')}
      onPress={requestPermission}
    />
  );
};
