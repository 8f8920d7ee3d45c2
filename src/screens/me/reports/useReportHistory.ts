import {useMemo} from 'react';

import {
  REPORT_COPY_PREFIX,
  useListReportPagesInfiniteQuery,
} from '../../../lib/api/reportsApi';
import {useOfflineData} from '../../../lib/hooks/useOfflineData';

/** The user's reports, newest first, from the server or else from the stored first page. */
export const useReportHistory = () => {
  const query = useListReportPagesInfiniteQuery();
  const pages = query.currentData?.pages;
  const {
    data: firstPage,
    savedAt,
    hasFailed,
  } = useOfflineData(`${REPORT_COPY_PREFIX}history`, pages?.[0], query);
  const reports = useMemo(
    () => pages?.flatMap(page => page.items) ?? firstPage?.items,
    [firstPage, pages],
  );

  return {
    query,
    savedAt,
    reports,
    totalCount: firstPage?.totalCount,
    hasFailed,
  };
};
