import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../lib/hooks/store';
import {selectPendingChangeCount} from '../lib/store/queueSlice';
import {selectIsServerUnreachable} from '../lib/store/syncSlice';
import {Banner} from './Banner';

/** Shown on diary screens while changes cannot reach the server. */
export const OfflineBanner = () => {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsServerUnreachable);
  const count = useAppSelector(selectPendingChangeCount);
  if (!isOffline) {
    return null;
  }

  return (
    <Banner
      icon={faCloudArrowUp}
      message={t('common.offline')}
      detail={count > 0 ? t('common.waitingCount', {count}) : undefined}
    />
  );
};
