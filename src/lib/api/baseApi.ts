import {
  type BaseQueryFn,
  createApi,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';

import type {Platform} from '../platform/types';
import {buildAuthHeaders, tokenRejected} from './authorization';
import {type ApiError, createApiError, isUnauthorizedError} from './errors';
import type {ErrorResponse} from './generated';

const REQUEST_TIMEOUT_MS = 20_000;

const parseError = (
  error: FetchBaseQueryError,
  response: Response | undefined,
): ApiError => {
  // A 2xx response fails only if its body is not JSON, as on a captive Wi-Fi portal.
  if (!response || response.ok) {
    return createApiError(null, 'network');
  }

  const detail = (error.data as Partial<ErrorResponse> | null)?.error;
  return {
    status: response.status,
    code: detail?.code ?? 'unknown',
    fields: detail?.fields ?? {},
    retryAfterMs: Number(response.headers.get('Retry-After')) * 1000 || null,
  };
};

const sendRequest: BaseQueryFn<FetchArgs, unknown, ApiError> = async (
  request,
  queryApi,
  extraOptions,
) => {
  // RootState and Services derive from this module, so only the parts that it reads are named.
  const {platform} = queryApi.extra as {platform: Platform};
  const {token} = (queryApi.getState() as {session: {token: string | null}})
    .session;

  const fetchJson = fetchBaseQuery({
    baseUrl: platform.apiUrl,
    fetchFn: platform.fetch,
    headers: buildAuthHeaders(token),
    paramsSerializer: params =>
      new URLSearchParams(omitBy(params, isNil)).toString(),
    timeout: REQUEST_TIMEOUT_MS,
  });
  const result = await fetchJson(request, queryApi, extraOptions);
  if (!result.error) {
    return {data: result.data};
  }

  const error = parseError(result.error, result.meta?.response);
  if (isUnauthorizedError(error) && token) {
    queryApi.dispatch(tokenRejected({token}));
  }
  return {error};
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  // Community tags every query that shows other users' projects, or counts them.
  tagTypes: [
    'Articles',
    'Blocks',
    'Community',
    'Likes',
    'Moderation',
    'Reports',
  ],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of an endpoint that returns `{items, nextCursor}`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (page: {nextCursor: string | null}) => page.nextCursor,
};
