import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {buildErrorResponse} from '../../../../dev/fakes/FakeServer';
import {
  buildPage,
  buildProject,
  buildUser,
  buildUserSummary,
} from '../../../../dev/testing/exampleData';
import {
  buildFlaggedProject,
  buildHiddenProject,
} from '../../../../dev/testing/exampleTrends';
import {renderApp} from '../../../../dev/testing/renderApp';

const buildQueue = (items, totalCount = items.length) => ({
  ...buildPage(items),
  totalCount,
});

const openList = async (name, handlers) => {
  const app = await renderApp({
    account: buildUser({role: 'editor'}),
    initialRoute: 'EditorArea',
    handlers,
  });
  await app.user.press(await screen.findByRole('radio', {name}));
  return app;
};

/** Opens a queue of one project, which is empty after a request to `decisionRoute`. */
const openQueue = (decisionRoute, decisionResponse) => {
  let items = [buildFlaggedProject()];
  return openList(/^Reported/, {
    'GET /flags': () => buildQueue(items),
    [decisionRoute]: () => {
      items = [];
      return decisionResponse;
    },
  });
};

const pressButton = async (user, name) =>
  user.press(await screen.findByRole('button', {name}));

test('the segment counts the whole queue, not its first page', async () => {
  await openList(/^Reported/, {
    'GET /flags': () => buildQueue([buildFlaggedProject()], 27),
  });

  expect(
    await screen.findByRole('radio', {name: 'Reported 27'}),
  ).toBeOnTheScreen();
});

test('a reason is shown with its count and notes', async () => {
  const item = buildFlaggedProject({
    flagCount: 3,
    reasons: [
      {reason: 'spam', flagCount: 2, notes: ['A shop link']},
      {reason: 'other', flagCount: 1, notes: []},
    ],
  });

  await openList(/^Reported/, {'GET /flags': () => buildQueue([item])});

  expect(await screen.findByText('Spam or advertising')).toBeOnTheScreen();
  expect(screen.getByText('2 reports')).toBeOnTheScreen();
  expect(screen.getByText('“A shop link”')).toBeOnTheScreen();
});

test('a reported project opens from its card', async () => {
  const item = buildFlaggedProject();
  const {id} = item.project;
  const {user} = await openList(/^Reported/, {
    'GET /flags': () => buildQueue([item]),
    [`GET /projects/${id}`]: () =>
      buildProject({id, owner: buildUserSummary(), patternName: 'Tidewater'}),
    [`GET /projects/${id}/steps`]: () => buildPage([]),
  });

  await pressButton(user, /Cable Hat/);

  expect(await screen.findByText('Tidewater')).toBeOnTheScreen();
});

test.each([
  ['Hide', 'Hide project', 'PUT /projects/:id/hidden'],
  ['Dismiss', 'Dismiss reports', 'DELETE /projects/:id/flags'],
])(
  '%s takes the project out of the queue',
  async (action, confirmation, route) => {
    const {user} = await openQueue(route);

    await pressButton(user, action);
    await pressButton(user, confirmation);

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  },
);

test('Hide sends nothing before it is confirmed', async () => {
  const {user, server} = await openQueue('PUT /projects/:id/hidden');

  await pressButton(user, 'Hide');
  await screen.findByText('Hide “Cable Hat”?');

  expect(server.listRequests('PUT /projects/:id/hidden')).toEqual([]);
});

test('hiding a project that was just deleted says so', async () => {
  const {user} = await openQueue(
    'PUT /projects/:id/hidden',
    buildErrorResponse(404, 'project_not_found'),
  );

  await pressButton(user, 'Hide');
  await pressButton(user, 'Hide project');
  await screen.findByText('Nothing to review');

  expect(
    screen.getByText('This project is no longer available.'),
  ).toBeOnTheScreen();
});

test('a failed decision can be tried again', async () => {
  const queue = buildQueue([buildFlaggedProject()]);
  const {user} = await openList(/^Reported/, {'GET /flags': () => queue});

  await pressButton(user, 'Hide');
  await pressButton(user, 'Hide project');
  await screen.findByText('Something went wrong. Please try again.');

  expect(screen.getByRole('button', {name: 'Hide'})).toBeEnabled();
});

test('Retry loads the queue after a failure', async () => {
  const {user, server} = await openList(/^Reported/, {});
  await screen.findByText("Can't load right now");
  server.setHandler('GET /flags', () => buildQueue([buildFlaggedProject()]));

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Cable Hat')).toBeOnTheScreen();
});

test('a failed refresh marks the queue as a saved copy', async () => {
  const queue = buildQueue([buildFlaggedProject()]);
  const {server} = await openList(/^Reported/, {'GET /flags': () => queue});
  await screen.findByText('Cable Hat');
  server.setHandler('GET /flags', () => buildErrorResponse(503));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Saved copy · Just now')).toBeOnTheScreen();
});

test('Unhide takes the project out of the Hidden list', async () => {
  let projects = [buildHiddenProject()];
  const {user} = await openList('Hidden', {
    'GET /projects/hidden': () => buildPage(projects),
    'DELETE /projects/:id/hidden': () => {
      projects = [];
    },
  });

  await pressButton(user, 'Unhide');
  await pressButton(user, 'Unhide project');

  expect(await screen.findByText('Nothing is hidden')).toBeOnTheScreen();
});
