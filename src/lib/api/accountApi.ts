import {CURSOR_PAGINATION} from './baseApi';
import {api, type BlockedUserPage, type ProjectCardPage} from './generated';

export const accountApi = api
  .enhanceEndpoints({
    endpoints: {
      listLikedProjects: {providesTags: ['Community', 'Likes']},
      unblockUser: {invalidatesTags: ['Blocks', 'Community']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      likedProjects: build.infiniteQuery<ProjectCardPage, void, string | null>({
        query: ({pageParam}) => ({
          url: '/me/likes',
          params: {cursor: pageParam},
        }),
        infiniteQueryOptions: CURSOR_PAGINATION,
        // Without the Likes tag, an unliked project stays until the list closes and can be liked again.
        providesTags: ['Community'],
        keepUnusedDataFor: 0,
      }),
      blockedUsers: build.infiniteQuery<BlockedUserPage, void, string | null>({
        query: ({pageParam}) => ({url: '/blocks', params: {cursor: pageParam}}),
        infiniteQueryOptions: CURSOR_PAGINATION,
        providesTags: ['Blocks'],
      }),
    }),
  });

export const {
  useBlockedUsersInfiniteQuery,
  useLikedProjectsInfiniteQuery,
  useListLikedProjectsQuery,
  useUnblockUserMutation,
} = accountApi;
