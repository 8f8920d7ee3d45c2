import {act, fireEvent, screen} from '@testing-library/react-native';

import type {
  FeedPage,
  ProjectCard,
  TextSegment,
} from '../../src/lib/api/generated';
import {buildPage, buildProjectCard} from './exampleData';
import {renderApp} from './renderApp';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

export const buildFeedPage = (
  items: ProjectCard[],
  fields: Partial<FeedPage> = {},
): FeedPage => ({
  ...buildPage(items),
  matches: {},
  count: null,
  correction: null,
  ...fields,
});

/** Builds segments from text whose matches are in brackets, such as `[Cable] Hat`. */
export const buildSegments = (markedText: string): TextSegment[] =>
  markedText
    .split(/[[\]]/)
    .map((text, index) => ({text, isMatch: index % 2 === 1}))
    .filter(segment => segment.text !== '');

export const scrollToEnd = async (): Promise<void> =>
  fireEvent(await screen.findByTestId('feed-list'), 'endReached');

export const pullToRefresh = async (): Promise<void> => {
  const list = await screen.findByTestId('feed-list');
  await act(() => list.props.refreshControl.props.onRefresh());
};

/** Opens the Feed, by default with one card titled "Cable Hat". */
export const renderFeed = async ({
  page = buildFeedPage([buildProjectCard()]),
  handlers,
  ...options
}: RenderOptions & {page?: FeedPage} = {}) => {
  const app = await renderApp({
    initialRoute: 'Feed',
    handlers: {
      'GET /feed': () => page,
      'GET /feed/suggestions': () => ({items: []}),
      ...handlers,
    },
    ...options,
  });

  return {
    ...app,
    listFeedQueries: () =>
      app.server.listRequests('GET /feed').map(request => request.query),
    pressButton: async (name: string | RegExp) =>
      app.user.press(await screen.findByRole('button', {name})),
  };
};
