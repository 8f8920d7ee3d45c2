import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';

import LoadErrorIllustration from '../../../assets/illustrations/load_error.svg';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {SignOutSheet} from '../../components/SignOutSheet';
import {useAppDispatch} from '../../lib/hooks/store';
import {useSheet} from '../../lib/hooks/useSheet';
import {restoreSession} from '../../lib/services/session';

/** Replaces the app while stored data is unreadable, so that nothing overwrites it. */
export const StorageErrorScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const signOutSheet = useSheet();

  return (
    <Screen>
      <EmptyState
        illustration={LoadErrorIllustration}
        title={t('auth.storageError.title')}
        message={t('auth.storageError.message')}>
        <Button
          label={t('common.retry')}
          icon={faRotateRight}
          onPress={() => dispatch(restoreSession())}
        />
        <Button
          label={t('auth.storageError.signOut')}
          variant="text"
          onPress={signOutSheet.open}
        />
      </EmptyState>
      <SignOutSheet controller={signOutSheet} />
    </Screen>
  );
};
