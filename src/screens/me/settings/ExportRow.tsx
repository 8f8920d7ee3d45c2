import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Spinner} from '../../../components/Spinner';
import {useAppSelector} from '../../../lib/hooks/store';
import {useSheet} from '../../../lib/hooks/useSheet';
import {selectHasDeviceOnlyData} from '../../../lib/store/diarySelectors';
import {selectIsOnline} from '../../../lib/store/syncSlice';
import {useDiaryExport} from './useDiaryExport';

export const ExportRow = () => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const isOnline = useAppSelector(selectIsOnline);
  const hasDeviceOnlyData = useAppSelector(selectHasDeviceOnlyData);
  const {isExporting, exportDiary} = useDiaryExport();

  if (isExporting) {
    return (
      <ListRow
        icon={faDownload}
        title={t('me.export.inProgress')}
        trailing={<Spinner />}
      />
    );
  }

  const confirmButton = (
    <Button
      label={t('me.export.confirm')}
      icon={faDownload}
      isDisabled={!isOnline}
      onPress={() => sheet.close(exportDiary)}
    />
  );

  return (
    <>
      <ListRow
        icon={faDownload}
        title={t('me.export.title')}
        onPress={sheet.open}
      />
      <Sheet
        controller={sheet}
        title={t('me.export.title')}
        footer={confirmButton}>
        <AppText color="textMuted">{t('me.export.message')}</AppText>
        {(!isOnline || hasDeviceOnlyData) && (
          <Banner
            icon={faTriangleExclamation}
            message={t(isOnline ? 'me.export.unsynced' : 'me.export.offline')}
          />
        )}
      </Sheet>
    </>
  );
};
