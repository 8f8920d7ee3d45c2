import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../../components/ListRow';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {useReportHistory} from './useReportHistory';

export const ReportHistoryRow = () => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const navigation = useNavigation();
  const {totalCount} = useReportHistory();

  return (
    <ListRow
      icon={faClockRotateLeft}
      title={t('reports.history.title')}
      value={totalCount ? formatNumber(totalCount) : undefined}
      onPress={() => navigation.navigate('ReportHistory')}
    />
  );
};
