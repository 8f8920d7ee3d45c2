import {useTranslation} from 'react-i18next';

import type {SheetController} from '../lib/hooks/useSheet';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';

export interface SheetAction {
  label: string;
  onPress: () => void;
}

interface ConfirmSheetProps {
  controller: SheetController;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A third choice, between confirming and cancelling. */
  alternative?: SheetAction;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
}

export const ConfirmSheet = ({
  controller,
  title,
  message,
  confirmLabel,
  cancelLabel,
  alternative,
  isDestructive,
  onConfirm,
}: ConfirmSheetProps) => {
  const {t} = useTranslation();

  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => controller.close(onConfirm)}
      />
      {alternative && (
        <Button
          label={alternative.label}
          variant="secondary"
          onPress={() => controller.close(alternative.onPress)}
        />
      )}
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={controller.close}
      />
    </>
  );

  return (
    <Sheet controller={controller} title={title} footer={buttons}>
      <AppText color="textMuted">{message}</AppText>
    </Sheet>
  );
};
