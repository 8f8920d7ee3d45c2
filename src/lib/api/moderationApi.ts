import {CURSOR_PAGINATION} from './baseApi';
import {
  api,
  type FlaggedProjectPage,
  type HiddenProjectPage,
} from './generated';

export const moderationApi = api
  .enhanceEndpoints({
    endpoints: {
      dismissFlags: {invalidatesTags: ['Moderation']},
      hideProject: {invalidatesTags: ['Community', 'Moderation']},
      unhideProject: {invalidatesTags: ['Community', 'Moderation']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getFlaggedProjectPages: build.infiniteQuery<
        FlaggedProjectPage,
        void,
        string | null
      >({
        query: ({pageParam}) => ({url: '/flags', params: {cursor: pageParam}}),
        infiniteQueryOptions: CURSOR_PAGINATION,
        providesTags: ['Moderation'],
      }),
      getHiddenProjectPages: build.infiniteQuery<
        HiddenProjectPage,
        void,
        string | null
      >({
        query: ({pageParam}) => ({
          url: '/projects/hidden',
          params: {cursor: pageParam},
        }),
        infiniteQueryOptions: CURSOR_PAGINATION,
        providesTags: ['Moderation'],
      }),
    }),
  });
