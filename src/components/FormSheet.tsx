import {useSheet} from '../lib/hooks/useSheet';
import {DiscardSheet} from './DiscardSheet';
import {Sheet, type SheetProps} from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'onDismissRequest'> {
  hasChanges: boolean;
}

/** A `Sheet` that asks before it is dismissed with changes. */
export const FormSheet = ({
  hasChanges,
  children,
  ...sheetProps
}: FormSheetProps) => {
  const discardSheet = useSheet();

  const handleDismissRequest = () => {
    if (hasChanges) {
      discardSheet.open();
    }
    return !hasChanges;
  };

  return (
    <Sheet {...sheetProps} onDismissRequest={handleDismissRequest}>
      {children}
      <DiscardSheet
        controller={discardSheet}
        onDiscard={sheetProps.controller.close}
      />
    </Sheet>
  );
};
