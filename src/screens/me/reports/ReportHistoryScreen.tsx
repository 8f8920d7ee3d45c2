import {useTranslation} from 'react-i18next';

import {LoadError} from '../../../components/LoadError';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {OfflineCopyBanner} from '../../../components/OfflineCopyBanner';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {FirstReportGuide} from './FirstReportGuide';
import {ReportHistoryItem} from './ReportHistoryItem';
import {ReportHistorySkeleton} from './ReportSkeletons';
import {useReportHistory} from './useReportHistory';

const ReportHistory = () => {
  const {t} = useTranslation();
  const {query, savedAt, reports, hasFailed} = useReportHistory();

  if (hasFailed) {
    return <LoadError onRetry={query.refetch} />;
  }
  if (!reports) {
    return <ReportHistorySkeleton />;
  }
  if (reports.length === 0) {
    return <FirstReportGuide />;
  }

  return (
    <PagedList
      paging={query}
      data={reports}
      keyExtractor={report => report.id}
      // A recycled row then keeps its illustration, which has many native views.
      getItemType={report => report.characterKey}
      renderItem={({item, index}) => (
        <ReportHistoryItem report={item} newerReport={reports[index - 1]} />
      )}
      ListHeaderComponent={
        savedAt ? (
          <OfflineCopyBanner savedAt={savedAt} onRetry={query.refetch} />
        ) : null
      }
      endMessage={savedAt ? undefined : t('reports.history.end')}
      onRefresh={query.refetch}
    />
  );
};

export const ReportHistoryScreen = () => {
  const {t} = useTranslation();

  return (
    <Screen>
      <NavigationHeader title={t('reports.history.title')} />
      <ReportHistory />
    </Screen>
  );
};
