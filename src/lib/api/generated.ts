import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    createArticle: build.mutation<
      CreateArticleApiResponse,
      CreateArticleApiArg
    >({
      query: queryArg => ({
        url: `/articles`,
        method: 'POST',
        body: queryArg.articleCreateRequest,
      }),
    }),
    listArticles: build.query<ListArticlesApiResponse, ListArticlesApiArg>({
      query: queryArg => ({
        url: `/articles`,
        params: {
          cursor: queryArg.cursor,
          kind: queryArg.kind,
          q: queryArg.q,
        },
      }),
    }),
    deleteArticle: build.mutation<
      DeleteArticleApiResponse,
      DeleteArticleApiArg
    >({
      query: queryArg => ({
        url: `/articles/${queryArg.articleId}`,
        method: 'DELETE',
      }),
    }),
    getArticle: build.query<GetArticleApiResponse, GetArticleApiArg>({
      query: queryArg => ({url: `/articles/${queryArg.articleId}`}),
    }),
    updateArticle: build.mutation<
      UpdateArticleApiResponse,
      UpdateArticleApiArg
    >({
      query: queryArg => ({
        url: `/articles/${queryArg.articleId}`,
        method: 'PATCH',
        body: queryArg.articleUpdateRequest,
      }),
    }),
    sendCode: build.mutation<SendCodeApiResponse, SendCodeApiArg>({
      query: queryArg => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
    }),
    deleteSession: build.mutation<
      DeleteSessionApiResponse,
      DeleteSessionApiArg
    >({
      query: () => ({url: `/auth/session`, method: 'DELETE'}),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.verifyRequest,
      }),
    }),
    listBlockedUsers: build.query<
      ListBlockedUsersApiResponse,
      ListBlockedUsersApiArg
    >({
      query: queryArg => ({
        url: `/blocks`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: queryArg => ({
        url: `/blocks/${queryArg.userId}`,
        method: 'PUT',
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: queryArg => ({
        url: `/blocks/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
    listEditorArticles: build.query<
      ListEditorArticlesApiResponse,
      ListEditorArticlesApiArg
    >({
      query: queryArg => ({
        url: `/editor/articles`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getTrends: build.query<GetTrendsApiResponse, GetTrendsApiArg>({
      query: () => ({url: `/explore`}),
    }),
    getFeed: build.query<GetFeedApiResponse, GetFeedApiArg>({
      query: queryArg => ({
        url: `/feed`,
        params: {
          cursor: queryArg.cursor,
          q: queryArg.q,
          brand: queryArg.brand,
          color: queryArg.color,
          weight: queryArg.weight,
          status: queryArg.status,
          activeWithinDays: queryArg.activeWithinDays,
        },
      }),
    }),
    listSuggestions: build.query<
      ListSuggestionsApiResponse,
      ListSuggestionsApiArg
    >({
      query: queryArg => ({
        url: `/feed/suggestions`,
        params: {
          q: queryArg.q,
          kind: queryArg.kind,
        },
      }),
    }),
    createFlag: build.mutation<CreateFlagApiResponse, CreateFlagApiArg>({
      query: queryArg => ({
        url: `/flags`,
        method: 'POST',
        body: queryArg.flagCreateRequest,
      }),
    }),
    listFlaggedProjects: build.query<
      ListFlaggedProjectsApiResponse,
      ListFlaggedProjectsApiArg
    >({
      query: queryArg => ({
        url: `/flags`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({url: `/health`}),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({url: `/me`, method: 'DELETE'}),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({url: `/me`}),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.userUpdateRequest,
      }),
    }),
    exportDiary: build.query<ExportDiaryApiResponse, ExportDiaryApiArg>({
      query: () => ({url: `/me/export`}),
    }),
    listLikedProjects: build.query<
      ListLikedProjectsApiResponse,
      ListLikedProjectsApiArg
    >({
      query: queryArg => ({
        url: `/me/likes`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: () => ({url: `/notifications`}),
    }),
    acknowledgeNotification: build.mutation<
      AcknowledgeNotificationApiResponse,
      AcknowledgeNotificationApiArg
    >({
      query: queryArg => ({
        url: `/notifications/${queryArg.notificationId}`,
        method: 'DELETE',
      }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: queryArg => ({
        url: `/photos`,
        method: 'POST',
        body: queryArg.photoUploadRequest,
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: queryArg => ({
        url: `/photos/${queryArg.photoId}`,
        params: {
          width: queryArg.width,
        },
      }),
    }),
    createProject: build.mutation<
      CreateProjectApiResponse,
      CreateProjectApiArg
    >({
      query: queryArg => ({
        url: `/projects`,
        method: 'POST',
        body: queryArg.projectCreateRequest,
      }),
    }),
    listOwnProjects: build.query<
      ListOwnProjectsApiResponse,
      ListOwnProjectsApiArg
    >({
      query: queryArg => ({
        url: `/projects`,
        params: {
          cursor: queryArg.cursor,
          mine: queryArg.mine,
        },
      }),
    }),
    deleteProject: build.mutation<
      DeleteProjectApiResponse,
      DeleteProjectApiArg
    >({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}`,
        method: 'DELETE',
      }),
    }),
    getProject: build.query<GetProjectApiResponse, GetProjectApiArg>({
      query: queryArg => ({url: `/projects/${queryArg.projectId}`}),
    }),
    updateProject: build.mutation<
      UpdateProjectApiResponse,
      UpdateProjectApiArg
    >({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}`,
        method: 'PATCH',
        body: queryArg.projectUpdateRequest,
      }),
    }),
    dismissFlags: build.mutation<DismissFlagsApiResponse, DismissFlagsApiArg>({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}/flags`,
        method: 'DELETE',
      }),
    }),
    hideProject: build.mutation<HideProjectApiResponse, HideProjectApiArg>({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}/hidden`,
        method: 'PUT',
      }),
    }),
    unhideProject: build.mutation<
      UnhideProjectApiResponse,
      UnhideProjectApiArg
    >({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}/hidden`,
        method: 'DELETE',
      }),
    }),
    likeProject: build.mutation<LikeProjectApiResponse, LikeProjectApiArg>({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}/like`,
        method: 'POST',
      }),
    }),
    unlikeProject: build.mutation<
      UnlikeProjectApiResponse,
      UnlikeProjectApiArg
    >({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}/like`,
        method: 'DELETE',
      }),
    }),
    restartProject: build.mutation<
      RestartProjectApiResponse,
      RestartProjectApiArg
    >({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}/restart`,
        method: 'POST',
      }),
    }),
    createStep: build.mutation<CreateStepApiResponse, CreateStepApiArg>({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}/steps`,
        method: 'POST',
        body: queryArg.stepCreateRequest,
      }),
    }),
    listSteps: build.query<ListStepsApiResponse, ListStepsApiArg>({
      query: queryArg => ({
        url: `/projects/${queryArg.projectId}/steps`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listHiddenProjects: build.query<
      ListHiddenProjectsApiResponse,
      ListHiddenProjectsApiArg
    >({
      query: queryArg => ({
        url: `/projects/hidden`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: queryArg => ({
        url: `/reports`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getReport: build.query<GetReportApiResponse, GetReportApiArg>({
      query: queryArg => ({url: `/reports/${queryArg.weekStart}`}),
    }),
    deleteStep: build.mutation<DeleteStepApiResponse, DeleteStepApiArg>({
      query: queryArg => ({
        url: `/steps/${queryArg.stepId}`,
        method: 'DELETE',
      }),
    }),
    updateStep: build.mutation<UpdateStepApiResponse, UpdateStepApiArg>({
      query: queryArg => ({
        url: `/steps/${queryArg.stepId}`,
        method: 'PATCH',
        body: queryArg.stepUpdateRequest,
      }),
    }),
    getUserProfile: build.query<
      GetUserProfileApiResponse,
      GetUserProfileApiArg
    >({
      query: queryArg => ({url: `/users/${queryArg.userId}`}),
    }),
    listUserProjects: build.query<
      ListUserProjectsApiResponse,
      ListUserProjectsApiArg
    >({
      query: queryArg => ({
        url: `/users/${queryArg.userId}/projects`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as api};
export type CreateArticleApiResponse =
  /** status 201 Created */ ArticleResponse;
export type CreateArticleApiArg = {
  articleCreateRequest: ArticleCreateRequest;
};
export type ListArticlesApiResponse = /** status 200 OK */ ArticlePage;
export type ListArticlesApiArg = {
  cursor?: string | null;
  kind?: ArticleKind | null;
  q?: string;
};
export type DeleteArticleApiResponse = unknown;
export type DeleteArticleApiArg = {
  articleId: string;
};
export type GetArticleApiResponse = /** status 200 OK */ ArticleResponse;
export type GetArticleApiArg = {
  articleId: string;
};
export type UpdateArticleApiResponse = /** status 200 OK */ ArticleResponse;
export type UpdateArticleApiArg = {
  articleId: string;
  articleUpdateRequest: ArticleUpdateRequest;
};
export type SendCodeApiResponse = unknown;
export type SendCodeApiArg = {
  codeRequest: CodeRequest;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type VerifyCodeApiResponse = /** status 200 OK */ SessionResponse;
export type VerifyCodeApiArg = {
  verifyRequest: VerifyRequest;
};
export type ListBlockedUsersApiResponse = /** status 200 OK */ BlockedUserPage;
export type ListBlockedUsersApiArg = {
  cursor?: string | null;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type ListEditorArticlesApiResponse = /** status 200 OK */ ArticlePage;
export type ListEditorArticlesApiArg = {
  cursor?: string | null;
};
export type GetTrendsApiResponse = /** status 200 OK */ ExploreResponse;
export type GetTrendsApiArg = void;
export type GetFeedApiResponse = /** status 200 OK */ FeedPage;
export type GetFeedApiArg = {
  cursor?: string | null;
  q?: string;
  brand?: string | null;
  color?: ColorFamily | null;
  weight?: YarnWeight | null;
  status?: ProjectStatus | null;
  activeWithinDays?: number | null;
};
export type ListSuggestionsApiResponse = /** status 200 OK */ SuggestionList;
export type ListSuggestionsApiArg = {
  q?: string;
  kind?: SuggestionKind | null;
};
export type CreateFlagApiResponse = /** status 201 Created */ FlagResponse;
export type CreateFlagApiArg = {
  flagCreateRequest: FlagCreateRequest;
};
export type ListFlaggedProjectsApiResponse =
  /** status 200 OK */ FlaggedProjectPage;
export type ListFlaggedProjectsApiArg = {
  cursor?: string | null;
};
export type GetHealthApiResponse = /** status 200 OK */ HealthResponse;
export type GetHealthApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ CurrentUser;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ CurrentUser;
export type UpdateProfileApiArg = {
  userUpdateRequest: UserUpdateRequest;
};
export type ExportDiaryApiResponse = /** status 200 OK */ Blob;
export type ExportDiaryApiArg = void;
export type ListLikedProjectsApiResponse = /** status 200 OK */ ProjectCardPage;
export type ListLikedProjectsApiArg = {
  cursor?: string | null;
};
export type ListNotificationsApiResponse =
  /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = void;
export type AcknowledgeNotificationApiResponse = unknown;
export type AcknowledgeNotificationApiArg = {
  notificationId: string;
};
export type UploadPhotoApiResponse = /** status 201 Created */ PhotoResponse;
export type UploadPhotoApiArg = {
  photoUploadRequest: PhotoUploadRequest;
};
export type GetPhotoApiResponse = /** status 200 OK */ Blob;
export type GetPhotoApiArg = {
  photoId: string;
  width?: PhotoWidth | null;
};
export type CreateProjectApiResponse =
  /** status 201 Created */ ProjectResponse;
export type CreateProjectApiArg = {
  projectCreateRequest: ProjectCreateRequest;
};
export type ListOwnProjectsApiResponse = /** status 200 OK */ ProjectPage;
export type ListOwnProjectsApiArg = {
  cursor?: string | null;
  mine: '1';
};
export type DeleteProjectApiResponse = unknown;
export type DeleteProjectApiArg = {
  projectId: string;
};
export type GetProjectApiResponse = /** status 200 OK */ ProjectResponse;
export type GetProjectApiArg = {
  projectId: string;
};
export type UpdateProjectApiResponse = /** status 200 OK */ ProjectResponse;
export type UpdateProjectApiArg = {
  projectId: string;
  projectUpdateRequest: ProjectUpdateRequest;
};
export type DismissFlagsApiResponse = unknown;
export type DismissFlagsApiArg = {
  projectId: string;
};
export type HideProjectApiResponse = unknown;
export type HideProjectApiArg = {
  projectId: string;
};
export type UnhideProjectApiResponse = unknown;
export type UnhideProjectApiArg = {
  projectId: string;
};
export type LikeProjectApiResponse = /** status 200 OK */ LikeState;
export type LikeProjectApiArg = {
  projectId: string;
};
export type UnlikeProjectApiResponse = /** status 200 OK */ LikeState;
export type UnlikeProjectApiArg = {
  projectId: string;
};
export type RestartProjectApiResponse = /** status 200 OK */ ProjectResponse;
export type RestartProjectApiArg = {
  projectId: string;
};
export type CreateStepApiResponse = /** status 201 Created */ StepWriteResponse;
export type CreateStepApiArg = {
  projectId: string;
  stepCreateRequest: StepCreateRequest;
};
export type ListStepsApiResponse = /** status 200 OK */ StepPage;
export type ListStepsApiArg = {
  projectId: string;
  cursor?: string | null;
};
export type ListHiddenProjectsApiResponse =
  /** status 200 OK */ HiddenProjectPage;
export type ListHiddenProjectsApiArg = {
  cursor?: string | null;
};
export type ListReportsApiResponse = /** status 200 OK */ ReportPage;
export type ListReportsApiArg = {
  cursor?: string | null;
};
export type GetReportApiResponse = /** status 200 OK */ ReportDetail;
export type GetReportApiArg = {
  weekStart: string;
};
export type DeleteStepApiResponse = /** status 200 OK */ StepDeleteResponse;
export type DeleteStepApiArg = {
  stepId: string;
};
export type UpdateStepApiResponse = /** status 200 OK */ StepWriteResponse;
export type UpdateStepApiArg = {
  stepId: string;
  stepUpdateRequest: StepUpdateRequest;
};
export type GetUserProfileApiResponse = /** status 200 OK */ UserProfile;
export type GetUserProfileApiArg = {
  userId: string;
};
export type ListUserProjectsApiResponse = /** status 200 OK */ ProjectCardPage;
export type ListUserProjectsApiArg = {
  userId: string;
  cursor?: string | null;
};
export type ArticleKind = 'interview' | 'pattern_intro';
export type UserSummary = {
  id: string;
  nickname: string | null;
  avatarPhotoId: string | null;
};
export type HeadingBlock = {
  type: 'heading';
  text: string;
};
export type ImageBlock = {
  type: 'image';
  photoId: string;
  caption: string;
  altText: string;
};
export type ListBlock = {
  type: 'list';
  isOrdered: boolean;
  items: string[];
};
export type TextSpan = {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  url: string | null;
};
export type ParagraphBlock = {
  type: 'paragraph';
  spans: TextSpan[];
};
export type YarnWeight =
  | 'lace'
  | 'fingering'
  | 'sport'
  | 'dk'
  | 'worsted'
  | 'aran'
  | 'bulky'
  | 'super_bulky';
export type PatternFactsBlock = {
  type: 'pattern_facts';
  yarnWeight: YarnWeight | null;
  needles: string;
  gauge: string;
  sizes: string;
};
export type QuestionAnswerBlock = {
  type: 'question_answer';
  question: string;
  answer: TextSpan[];
};
export type QuoteBlock = {
  type: 'quote';
  text: string;
  attribution: string;
};
export type PhotoResponse = {
  id: string;
  status: 'ready';
  width: number;
  height: number;
};
export type ArticleResponse = {
  id: string;
  title: string;
  kind: ArticleKind;
  coverPhotoId: string | null;
  readingMinutes: number;
  published: boolean;
  /** The time of the first publication. */
  publishedAt: string | null;
  updatedAt: string;
  /** Null once the author's account is deleted. */
  author: UserSummary | null;
  bodyJson: (
    | ({
        type: 'heading';
      } & HeadingBlock)
    | ({
        type: 'image';
      } & ImageBlock)
    | ({
        type: 'list';
      } & ListBlock)
    | ({
        type: 'paragraph';
      } & ParagraphBlock)
    | ({
        type: 'pattern_facts';
      } & PatternFactsBlock)
    | ({
        type: 'question_answer';
      } & QuestionAnswerBlock)
    | ({
        type: 'quote';
      } & QuoteBlock)
  )[];
  /** Their sizes reserve space in the page. */
  photos: PhotoResponse[];
  relatedPattern: string | null;
  revision: number;
};
export type ErrorDetail = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type ErrorResponse = {
  error: ErrorDetail;
};
export type ArticleCreateRequest = {
  title?: string;
  kind: ArticleKind;
  coverPhotoId?: string | null;
  bodyJson?: (
    | ({
        type: 'heading';
      } & HeadingBlock)
    | ({
        type: 'image';
      } & ImageBlock)
    | ({
        type: 'list';
      } & ListBlock)
    | ({
        type: 'paragraph';
      } & ParagraphBlock)
    | ({
        type: 'pattern_facts';
      } & PatternFactsBlock)
    | ({
        type: 'question_answer';
      } & QuestionAnswerBlock)
    | ({
        type: 'quote';
      } & QuoteBlock)
  )[];
  relatedPattern?: string | null;
  published?: boolean;
  clientId: string;
};
export type ArticleSummary = {
  id: string;
  title: string;
  kind: ArticleKind;
  coverPhotoId: string | null;
  readingMinutes: number;
  published: boolean;
  /** The time of the first publication. */
  publishedAt: string | null;
  updatedAt: string;
};
export type ArticlePage = {
  items: ArticleSummary[];
  nextCursor: string | null;
};
export type ArticleUpdateRequest = {
  title?: string;
  kind?: ArticleKind;
  coverPhotoId?: string | null;
  bodyJson?: (
    | ({
        type: 'heading';
      } & HeadingBlock)
    | ({
        type: 'image';
      } & ImageBlock)
    | ({
        type: 'list';
      } & ListBlock)
    | ({
        type: 'paragraph';
      } & ParagraphBlock)
    | ({
        type: 'pattern_facts';
      } & PatternFactsBlock)
    | ({
        type: 'question_answer';
      } & QuestionAnswerBlock)
    | ({
        type: 'quote';
      } & QuoteBlock)
  )[];
  relatedPattern?: string | null;
  published?: boolean;
  /** The revision that the caller edited. */
  expectedRevision: number;
};
export type Language = 'en' | 'ko';
export type CodeRequest = {
  email: string;
  locale?: Language;
};
export type Role = 'knitter' | 'editor';
export type CurrentUser = {
  id: string;
  nickname: string | null;
  avatarPhotoId: string | null;
  email: string;
  role: Role;
  notifyReports: boolean;
  locale: Language;
  timeZone: string;
  createdAt: string;
};
export type SessionResponse = {
  token: string;
  user: CurrentUser;
};
export type VerifyRequest = {
  email: string;
  locale?: Language;
  code: string;
  /** Ignored unless it is an IANA name, so it never blocks a sign-in. */
  timeZone?: string | null;
};
export type BlockedUserPage = {
  items: UserSummary[];
  nextCursor: string | null;
};
export type ProjectStatus = 'planned' | 'in_progress' | 'finished' | 'frogged';
export type ColorFamily =
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'blue'
  | 'purple'
  | 'pink'
  | 'brown'
  | 'grey'
  | 'black'
  | 'white'
  | 'multi';
export type YarnResponse = {
  brand: string;
  line: string | null;
  colorName: string | null;
  colorHex: string | null;
  colorFamily: ColorFamily;
  weight: YarnWeight;
  skeins: number | null;
  dyeLot: string | null;
};
export type PopularProject = {
  id: string;
  owner: UserSummary;
  title: string;
  status: ProjectStatus;
  progressPercent: number;
  patternName: string | null;
  patternDesigner: string | null;
  yarns: YarnResponse[];
  likeCount: number;
  isLiked: boolean;
  lastStepAt: string;
  /** The cover, then the newest step photos. */
  photoIds: string[];
  latestNote: string | null;
  /** The likes given in the last 30 days. */
  recentLikeCount: number;
};
export type TrendPoint = {
  daysAgo: number;
  projectCount: number;
};
export type BrandTrend = {
  rank: number;
  projectCount: number;
  /** Ranks gained since 7 days ago. Null unless both days have a count above 0. */
  rankChange: number | null;
  /** The snapshot of 7 days ago exists and has no such project. */
  isNew: boolean;
  /** The most frequent spelling in its latest public projects. */
  name: string;
  /** Weekly counts, oldest first, ending with the live one. Empty without history. */
  history: TrendPoint[];
};
export type ColorTrend = {
  rank: number;
  projectCount: number;
  /** Ranks gained since 7 days ago. Null unless both days have a count above 0. */
  rankChange: number | null;
  /** The snapshot of 7 days ago exists and has no such project. */
  isNew: boolean;
  family: ColorFamily;
  /** projectCount divided by its sum over all families. */
  share: number;
};
export type ProjectCard = {
  id: string;
  owner: UserSummary;
  title: string;
  status: ProjectStatus;
  progressPercent: number;
  patternName: string | null;
  patternDesigner: string | null;
  yarns: YarnResponse[];
  likeCount: number;
  isLiked: boolean;
  lastStepAt: string;
  /** The cover, then the newest step photos. */
  photoIds: string[];
  latestNote: string | null;
};
export type RisingColor = {
  family: ColorFamily;
  projectCount: number;
  previousProjectCount: number;
  /** Projects in this color that have a photo. */
  projects: ProjectCard[];
};
export type ExploreResponse = {
  projects: PopularProject[];
  brands: BrandTrend[];
  /** All 12 families, including those with count 0. */
  colors: ColorTrend[];
  risingColor: RisingColor | null;
};
export type SearchField =
  'title' | 'pattern' | 'designer' | 'brand' | 'line' | 'color';
export type TextSegment = {
  text: string;
  isMatch: boolean;
};
export type FieldMatch = {
  field: SearchField;
  /** Their texts concatenate to the field's value. */
  segments: TextSegment[];
};
export type ResultCount = {
  value: number;
  /** True when more than `value` projects match. */
  isCapped: boolean;
};
export type FeedPage = {
  items: ProjectCard[];
  nextCursor: string | null;
  /** By project id; empty without q. */
  matches: {
    [key: string]: FieldMatch[];
  };
  /** Set on the first page of a search. */
  count: ResultCount | null;
  /** A respelled q that has results, when q has none. */
  correction: string | null;
};
export type SuggestionKind = 'brand' | 'line' | 'color' | 'pattern';
export type Suggestion = {
  kind: SuggestionKind;
  label: string;
  segments: TextSegment[];
};
export type SuggestionList = {
  items: Suggestion[];
};
export type FlagReason = 'spam' | 'inappropriate' | 'copyright' | 'other';
export type FlagResponse = {
  id: string;
  projectId: string;
  reporterId: string;
  reason: FlagReason;
  note: string | null;
  createdAt: string;
};
export type FlagCreateRequest = {
  projectId: string;
  reason: FlagReason;
  note?: string | null;
};
export type FlagReasonSummary = {
  reason: FlagReason;
  flagCount: number;
  /** The newest notes that reporters gave with this reason. */
  notes: string[];
};
export type FlaggedProject = {
  project: ProjectCard;
  flagCount: number;
  lastFlaggedAt: string;
  /** The most frequent reason is first. */
  reasons: FlagReasonSummary[];
};
export type FlaggedProjectPage = {
  items: FlaggedProject[];
  nextCursor: string | null;
  /** The number of projects in the whole queue. */
  totalCount: number;
};
export type HealthResponse = {
  status: 'ok';
};
export type UserUpdateRequest = {
  nickname?: string;
  avatarPhotoId?: string | null;
  notifyReports?: boolean;
  pushToken?: string | null;
  locale?: Language;
  timeZone?: string;
};
export type ProjectCardPage = {
  items: ProjectCard[];
  nextCursor: string | null;
};
export type NotificationResponse = {
  id: string;
  weekStart: string;
  createdAt: string;
};
export type NotificationPage = {
  items: NotificationResponse[];
  nextCursor: string | null;
};
export type PhotoUploadRequest = {
  clientId?: string;
  file: Blob;
};
export type PhotoWidth = 320 | 540 | 720 | 1440;
export type NeedleType = 'straight' | 'circular' | 'dpn' | 'crochet';
export type NeedleResponse = {
  sizeMm: number;
  type: NeedleType;
};
export type ProgressMode = 'percent' | 'rows';
export type Visibility = 'private' | 'public';
export type ProjectResponse = {
  id: string;
  owner: UserSummary;
  title: string;
  status: ProjectStatus;
  progressPercent: number;
  patternName: string | null;
  patternDesigner: string | null;
  yarns: YarnResponse[];
  likeCount: number;
  isLiked: boolean;
  lastStepAt: string;
  ownerId: string;
  startDate: string | null;
  endDate: string | null;
  /** The cover that the owner chose. */
  coverPhotoId: string | null;
  /** The cover when coverPhotoId is null. */
  newestPhotoId: string | null;
  patternSource: string | null;
  /** Null unless the caller is the owner. */
  patternPhotoId: string | null;
  garmentSize: string | null;
  gauge: string | null;
  needles: NeedleResponse[];
  progressMode: ProgressMode;
  rowsDone: number;
  rowsTotal: number | null;
  restartCount: number;
  stepCount: number;
  visibility: Visibility;
  hidden: boolean;
  hiddenReasons: FlagReason[];
  /** Null unless the caller is the owner. */
  notes: string | null;
  /** Incremented by each write to the project or its steps. */
  revision: number;
  createdAt: string;
  updatedAt: string;
};
export type YarnInput = {
  brand: string;
  line?: string | null;
  colorName?: string | null;
  colorHex?: string | null;
  colorFamily: ColorFamily;
  weight: YarnWeight;
  skeins?: number | null;
  dyeLot?: string | null;
};
export type NeedleInput = {
  sizeMm: number;
  type: NeedleType;
};
export type ProjectCreateRequest = {
  title: string;
  status?: ProjectStatus;
  startDate?: string | null;
  endDate?: string | null;
  coverPhotoId?: string | null;
  patternName?: string | null;
  patternDesigner?: string | null;
  patternSource?: string | null;
  patternPhotoId?: string | null;
  garmentSize?: string | null;
  gauge?: string | null;
  yarns?: YarnInput[];
  needles?: NeedleInput[];
  progressMode?: ProgressMode;
  progressPercent?: number;
  rowsDone?: number;
  rowsTotal?: number | null;
  visibility?: Visibility;
  notes?: string | null;
  clientId: string;
};
export type ProjectPage = {
  items: ProjectResponse[];
  nextCursor: string | null;
};
export type ProjectUpdateRequest = {
  title?: string;
  status?: ProjectStatus;
  startDate?: string | null;
  endDate?: string | null;
  coverPhotoId?: string | null;
  patternName?: string | null;
  patternDesigner?: string | null;
  patternSource?: string | null;
  patternPhotoId?: string | null;
  garmentSize?: string | null;
  gauge?: string | null;
  yarns?: YarnInput[];
  needles?: NeedleInput[];
  progressMode?: ProgressMode;
  progressPercent?: number;
  rowsDone?: number;
  rowsTotal?: number | null;
  visibility?: Visibility;
  notes?: string | null;
};
export type LikeState = {
  isLiked: boolean;
  likeCount: number;
};
export type StepWriteResponse = {
  id: string;
  projectId: string;
  date: string;
  note: string | null;
  rowsAdded: number | null;
  progressAfter: number | null;
  photoIds: string[];
  /** The project's restartCount when the step was logged. */
  restartCount: number;
  createdAt: string;
  project: ProjectResponse;
};
export type StepCreateRequest = {
  date?: string;
  note?: string | null;
  rowsAdded?: number | null;
  photoIds?: string[];
  clientId: string;
  progressAfter?: number | null;
  confirmLowerProgress?: boolean;
};
export type StepResponse = {
  id: string;
  projectId: string;
  date: string;
  note: string | null;
  rowsAdded: number | null;
  progressAfter: number | null;
  photoIds: string[];
  /** The project's restartCount when the step was logged. */
  restartCount: number;
  createdAt: string;
};
export type StepPage = {
  items: StepResponse[];
  nextCursor: string | null;
};
export type HiddenProject = {
  id: string;
  title: string;
  ownerNickname: string | null;
  reasons: FlagReason[];
  hiddenAt: string;
};
export type HiddenProjectPage = {
  items: HiddenProject[];
  nextCursor: string | null;
};
export type CharacterKey =
  | 'sleepy_sheep'
  | 'finisher_fox'
  | 'speedy_squirrel'
  | 'multitask_octopus'
  | 'steady_bear';
export type ReportResponse = {
  stepsLogged: number;
  rowsKnitted: number;
  projectsFinished: number;
  id: string;
  weekStart: string;
  characterKey: CharacterKey;
  /** Seven values, Monday first. */
  rowsByDay: number[];
  topColorFamily: ColorFamily | null;
  createdAt: string;
  /** One line in the user's current language. */
  summary: string;
};
export type ReportPage = {
  items: ReportResponse[];
  nextCursor: string | null;
  totalCount: number;
};
export type ReportTotals = {
  stepsLogged: number;
  rowsKnitted: number;
  projectsFinished: number;
};
export type ReportPhoto = {
  id: string;
  projectTitle: string;
  date: string;
};
export type ReportDetail = {
  stepsLogged: number;
  rowsKnitted: number;
  projectsFinished: number;
  id: string;
  weekStart: string;
  characterKey: CharacterKey;
  /** Seven values, Monday first. */
  rowsByDay: number[];
  topColorFamily: ColorFamily | null;
  createdAt: string;
  /** One line in the user's current language. */
  summary: string;
  /** Null in a user's first report. */
  previousWeek: ReportTotals | null;
  /** Photos of the week's steps, newest first. */
  photos: ReportPhoto[];
};
export type StepDeleteResponse = {
  project: ProjectResponse;
};
export type StepUpdateRequest = {
  date?: string;
  note?: string | null;
  rowsAdded?: number | null;
  photoIds?: string[];
};
export type UserProfile = {
  id: string;
  nickname: string | null;
  avatarPhotoId: string | null;
  projectCount: number;
  finishedCount: number;
  likeCount: number;
  createdAt: string;
};
export const {
  useCreateArticleMutation,
  useListArticlesQuery,
  useDeleteArticleMutation,
  useGetArticleQuery,
  useUpdateArticleMutation,
  useSendCodeMutation,
  useDeleteSessionMutation,
  useVerifyCodeMutation,
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useListEditorArticlesQuery,
  useGetTrendsQuery,
  useGetFeedQuery,
  useListSuggestionsQuery,
  useCreateFlagMutation,
  useListFlaggedProjectsQuery,
  useGetHealthQuery,
  useDeleteAccountMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useExportDiaryQuery,
  useListLikedProjectsQuery,
  useListNotificationsQuery,
  useAcknowledgeNotificationMutation,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useCreateProjectMutation,
  useListOwnProjectsQuery,
  useDeleteProjectMutation,
  useGetProjectQuery,
  useUpdateProjectMutation,
  useDismissFlagsMutation,
  useHideProjectMutation,
  useUnhideProjectMutation,
  useLikeProjectMutation,
  useUnlikeProjectMutation,
  useRestartProjectMutation,
  useCreateStepMutation,
  useListStepsQuery,
  useListHiddenProjectsQuery,
  useListReportsQuery,
  useGetReportQuery,
  useDeleteStepMutation,
  useUpdateStepMutation,
  useGetUserProfileQuery,
  useListUserProjectsQuery,
} = injectedRtkApi;
