import {
  createNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';

import type {RootStackParamList} from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['purlbook://'],
  config: {
    // A link opens on top of the tabs, so Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      ProjectDetail: 'project/:projectId',
      ArticleDetail: 'article/:articleId',
      Report: 'report/:weekStart',
    },
  },
};
