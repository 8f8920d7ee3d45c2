import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {
  ArticleResponse,
  ColorFamily,
  ProjectStatus,
  YarnWeight,
} from '../lib/api/generated';
import type {CalendarDate} from '../lib/domain/dates';

export interface FeedParams {
  q?: string;
  brand?: string;
  color?: ColorFamily;
  weight?: YarnWeight;
  status?: ProjectStatus;
  activeWithinDays?: number;
}

export type TabParamList = {
  Works: undefined;
  Feed: FeedParams | undefined;
  Explore: undefined;
  Articles: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: {isFirstLaunch: boolean} | undefined;
  CodeEntry: {email: string};
  ProfileSetup: undefined;

  ProjectDetail: {projectId: string};
  /** Edits `projectId`, or creates a project, optionally with the materials of `templateProjectId`. */
  ProjectEditor: {
    projectId?: string;
    templateProjectId?: string;
    rejectedWriteId?: string;
  };
  /** Edits `stepId`, or creates a step on `date` (by default today) with the rows counted on that date. */
  StepEditor: {
    projectId: string;
    stepId?: string;
    rejectedWriteId?: string;
    date?: CalendarDate;
  };
  /** With `coverProjectId`, the viewer offers to make a photo that project's cover. */
  PhotoViewer: {
    photoIds: string[];
    initialIndex?: number;
    coverProjectId?: string;
  };
  RejectedWrites: undefined;
  RowCounter: {projectId: string};
  DiaryCalendar: undefined;

  Knitter: {userId: string};
  PopularProjects: undefined;

  ArticleDetail: {articleId: string};
  EditorArea: undefined;
  ArticleEditor: {articleId?: string};
  ArticlePreview: {
    article: Pick<
      ArticleResponse,
      'title' | 'kind' | 'coverPhotoId' | 'bodyJson' | 'relatedPattern'
    >;
    /** Replaces the default line under the title. */
    details?: string;
  };

  Report: {weekStart: CalendarDate};
  ReportHistory: undefined;

  LikedProjects: undefined;
  Settings: undefined;
  ProfileEditor: undefined;
  BlockedKnitters: undefined;
  Legal: {page: 'privacy' | 'terms' | 'accountDeletion'};
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<keyof RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
