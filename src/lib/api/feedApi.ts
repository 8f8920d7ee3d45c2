import {CURSOR_PAGINATION} from './baseApi';
import {isNotFoundError} from './errors';
import {
  api,
  type FeedPage,
  type GetFeedApiArg,
  type ProjectCardPage,
  type StepPage,
} from './generated';

type Cursor = string | null;

// A response is dropped with its screen, so a project that has become private is not shown again.
const COMMUNITY_CACHING = {
  providesTags: ['Community'],
  keepUnusedDataFor: 0,
} as const;

export const feedApi = api
  .enhanceEndpoints({
    endpoints: {
      getProject: {
        ...COMMUNITY_CACHING,
        // A 404 reloads the lists that still show the project, but not this query.
        providesTags: (_project, error) =>
          isNotFoundError(error) ? [] : ['Community'],
        onQueryStarted: (_args, {dispatch, queryFulfilled}) => {
          queryFulfilled.catch(({error}) => {
            if (isNotFoundError(error)) {
              dispatch(api.util.invalidateTags(['Community']));
            }
          });
        },
      },
      getUserProfile: COMMUNITY_CACHING,
      listSuggestions: COMMUNITY_CACHING,
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      feedPages: build.infiniteQuery<FeedPage, GetFeedApiArg, Cursor>({
        ...COMMUNITY_CACHING,
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({queryArg, pageParam: cursor}) => ({
          url: '/feed',
          params: {...queryArg, cursor},
        }),
      }),
      stepPages: build.infiniteQuery<StepPage, string, Cursor>({
        ...COMMUNITY_CACHING,
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({queryArg: projectId, pageParam: cursor}) => ({
          url: `/projects/${projectId}/steps`,
          params: {cursor},
        }),
      }),
      userProjectPages: build.infiniteQuery<ProjectCardPage, string, Cursor>({
        ...COMMUNITY_CACHING,
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({queryArg: userId, pageParam: cursor}) => ({
          url: `/users/${userId}/projects`,
          params: {cursor},
        }),
      }),
    }),
  });

export const {
  useFeedPagesInfiniteQuery,
  useGetProjectQuery,
  useGetUserProfileQuery,
  useListSuggestionsQuery,
  useStepPagesInfiniteQuery,
  useUserProjectPagesInfiniteQuery,
} = feedApi;
