import {useTranslation} from 'react-i18next';

import type {SheetController} from '../lib/hooks/useSheet';
import {ConfirmSheet} from './ConfirmSheet';

interface DiscardSheetProps {
  controller: SheetController;
  onDiscard: () => void;
}

export const DiscardSheet = ({controller, onDiscard}: DiscardSheetProps) => {
  const {t} = useTranslation();

  return (
    <ConfirmSheet
      controller={controller}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
    />
  );
};
