import {useTranslation} from 'react-i18next';

import type {SheetController} from '../lib/hooks/useSheet';
import {ConfirmSheet, type SheetAction} from './ConfirmSheet';

interface DiscardSheetProps {
  controller: SheetController;
  alternative?: SheetAction;
  onDiscard: () => void;
}

export const DiscardSheet = ({
  controller,
  alternative,
  onDiscard,
}: DiscardSheetProps) => {
  const {t} = useTranslation();

  return (
    <ConfirmSheet
      controller={controller}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      alternative={alternative}
      isDestructive
      onConfirm={onDiscard}
    />
  );
};
