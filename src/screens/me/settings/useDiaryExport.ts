import {useTranslation} from 'react-i18next';

import {useToast} from '../../../lib/hooks/useToast';
import {useShareDiaryExportMutation} from '../../../lib/services/account';

interface DiaryExport {
  /** True on every screen while one of them exports. */
  isExporting: boolean;
  exportDiary: () => void;
}

export const useDiaryExport = (): DiaryExport => {
  const {t} = useTranslation();
  const showToast = useToast();
  const [shareExport, {isLoading}] = useShareDiaryExportMutation({
    fixedCacheKey: 'diaryExport',
  });

  return {
    isExporting: isLoading,
    exportDiary: () =>
      shareExport()
        .unwrap()
        .catch(() => showToast(t('me.export.failed'))),
  };
};
