import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useAppSelector} from '../../../lib/hooks/store';
import {useDiaryWrite} from '../../../lib/hooks/useDiaryWrite';
import type {SheetController} from '../../../lib/hooks/useSheet';
import {restartProjectAndCounter} from '../../../lib/services/rowCounter';
import {selectRowCounter} from '../../../lib/store/rowCounterSelectors';

interface RestartSheetProps {
  controller: SheetController;
  projectId: string;
}

export const RestartSheet = ({controller, projectId}: RestartSheetProps) => {
  const {t} = useTranslation();
  const saveWrite = useDiaryWrite();
  const hasUnloggedRows = useAppSelector(
    state => selectRowCounter(state, projectId).days.length > 0,
  );

  return (
    <ConfirmSheet
      controller={controller}
      title={t('diaryTools.restart.title')}
      message={t(
        hasUnloggedRows
          ? 'diaryTools.restart.messageWithUnloggedRows'
          : 'diaryTools.restart.message',
      )}
      confirmLabel={t('diaryTools.restart.confirm')}
      onConfirm={() => saveWrite(restartProjectAndCounter(projectId))}
    />
  );
};
