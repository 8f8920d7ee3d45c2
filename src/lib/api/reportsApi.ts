import {CURSOR_PAGINATION} from './baseApi';
import {api, type ReportPage} from './generated';

/** The names of the offline copies of reports start with this prefix. */
export const REPORT_COPY_PREFIX = 'reports/';

export const reportsApi = api
  .enhanceEndpoints({endpoints: {getReport: {providesTags: ['Reports']}}})
  .injectEndpoints({
    endpoints: build => ({
      listReportPages: build.infiniteQuery<ReportPage, void, string | null>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({pageParam: cursor}) => ({url: '/reports', params: {cursor}}),
        providesTags: ['Reports'],
      }),
    }),
  });

export const {useGetReportQuery, useListReportPagesInfiniteQuery} = reportsApi;
