import {CURSOR_PAGINATION} from './baseApi';
import {
  api,
  type ArticlePage,
  type ArticleResponse,
  type ListArticlesApiArg,
} from './generated';

export type ArticleFilters = Required<Omit<ListArticlesApiArg, 'cursor'>>;

export const ARTICLE_LIST_TAG = {type: 'Articles', id: 'list'} as const;

const listTagsOfWrite = (_result: unknown, error: unknown) =>
  error ? [] : (['Articles'] as const);

export const articlesApi = api
  .enhanceEndpoints({
    endpoints: {
      getArticle: {providesTags: ['Articles']},
      createArticle: {invalidatesTags: listTagsOfWrite},
      updateArticle: {invalidatesTags: listTagsOfWrite},
      // A 404 means that another editor deleted the article, so the lists are stale then too.
      deleteArticle: {invalidatesTags: ['Articles']},
      getFeed: {providesTags: ['Community']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listArticlePages: build.infiniteQuery<
        ArticlePage,
        ArticleFilters,
        string | null
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({queryArg, pageParam}) => ({
          url: '/articles',
          params: {...queryArg, cursor: pageParam},
        }),
        providesTags: [ARTICLE_LIST_TAG],
      }),
      listEditorArticlePages: build.infiniteQuery<
        ArticlePage,
        void,
        string | null
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({pageParam}) => ({
          url: '/editor/articles',
          params: {cursor: pageParam},
        }),
        providesTags: [ARTICLE_LIST_TAG],
      }),
      // Unlike getArticle it is not cached, so editing always starts from the latest revision.
      getLatestArticle: build.query<ArticleResponse, string>({
        query: articleId => ({url: `/articles/${articleId}`}),
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useDeleteArticleMutation,
  useGetArticleQuery,
  useGetFeedQuery,
  useGetLatestArticleQuery,
  useListArticlePagesInfiniteQuery,
  useListEditorArticlePagesInfiniteQuery,
} = articlesApi;
