import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {api} from '../../../lib/api/generated';
import {useAppDispatch} from '../../../lib/hooks/store';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import type {SheetController} from '../../../lib/hooks/useSheet';
import {useToast} from '../../../lib/hooks/useToast';
import {UNTRACKED} from '../../../lib/services/requests';

export interface BlockTarget {
  userId: string;
  nickname: string;
}

interface BlockSheetProps extends BlockTarget {
  controller: SheetController;
  /** Called after a block, unless the user has left the screen. */
  onBlocked?: () => void;
}

export const BlockSheet = ({
  controller,
  userId,
  nickname,
  onBlocked,
}: BlockSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();

  const handleConfirm = async () => {
    const {error} = await dispatch(
      api.endpoints.blockUser.initiate({userId}, UNTRACKED),
    );
    if (error) {
      showToast(getErrorMessage(error));
      return;
    }

    if (navigation.isFocused()) {
      onBlocked?.();
    }
    dispatch(api.util.invalidateTags(['Blocks', 'Community']));
    showToast(t('feed.block.done', {nickname}));
  };

  return (
    <ConfirmSheet
      controller={controller}
      title={t('feed.block.title', {nickname})}
      message={t('feed.block.message')}
      confirmLabel={t('feed.block.confirm')}
      isDestructive
      onConfirm={handleConfirm}
    />
  );
};
