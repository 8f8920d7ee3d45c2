import {useMemo} from 'react';

import {
  REPORT_COPY_PREFIX,
  useListReportPagesInfiniteQuery,
} from '../../../lib/api/reportsApi';
import {useOfflineCopy} from '../../../lib/hooks/useOfflineCopy';

/** The user's reports, newest first, from the server or else from the stored first page. */
export const useReportHistory = () => {
  const query = useListReportPagesInfiniteQuery();
  const pages = query.currentData?.pages;
  const {copy, isReading} = useOfflineCopy(
    `${REPORT_COPY_PREFIX}history`,
    pages?.[0],
    query.error,
  );
  const reports = useMemo(
    () => pages?.flatMap(page => page.items) ?? copy?.data.items,
    [copy, pages],
  );

  return {
    query,
    copy,
    reports,
    totalCount: (pages?.[0] ?? copy?.data)?.totalCount,
    hasFailed: !reports && query.isError && !isReading,
  };
};
