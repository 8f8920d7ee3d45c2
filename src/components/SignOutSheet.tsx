import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../lib/hooks/store';
import type {SheetController} from '../lib/hooks/useSheet';
import {useToast} from '../lib/hooks/useToast';
import {signOut} from '../lib/services/session';
import {selectHasDeviceOnlyData} from '../lib/store/diarySelectors';
import {ConfirmSheet} from './ConfirmSheet';

interface SignOutSheetProps {
  controller: SheetController;
}

export const SignOutSheet = ({controller}: SignOutSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const hasDeviceOnlyData = useAppSelector(selectHasDeviceOnlyData);
  const syncState = hasDeviceOnlyData ? 'unsynced' : 'synced';

  return (
    <ConfirmSheet
      controller={controller}
      title={t('auth.signOut.title')}
      message={t(`auth.signOut.${syncState}.message`)}
      confirmLabel={t(`auth.signOut.${syncState}.confirm`)}
      isDestructive={hasDeviceOnlyData}
      onConfirm={() =>
        dispatch(signOut()).catch(() => showToast(t('errors.unknown')))
      }
    />
  );
};
