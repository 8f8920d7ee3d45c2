import {screen} from '@testing-library/react-native';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {
  buildPage,
  buildProjectCard,
  buildUser,
  buildUserSummary,
} from '../../../dev/testing/exampleData';
import {renderApp} from '../../../dev/testing/renderApp';

const PROFILE = {
  ...buildUserSummary(),
  projectCount: 3,
  finishedCount: 2,
  likeCount: 41,
  createdAt: '2026-03-15T10:00:00Z',
};

const renderKnitter = (handlers = {}, userId = PROFILE.id) =>
  renderApp({
    initialRoute: 'Knitter',
    params: {userId},
    handlers: {
      'GET /users/:userId': () => PROFILE,
      'GET /users/:userId/projects': () => buildPage([buildProjectCard()]),
      ...handlers,
    },
  });

test('lists the public projects', async () => {
  await renderKnitter();

  expect(await screen.findByText('Cable Hat')).toBeOnTheScreen();
});

test('shows the number of likes received', async () => {
  await renderKnitter();

  expect(await screen.findByLabelText('Likes: 41')).toBeOnTheScreen();
});

test('explains an empty page', async () => {
  await renderKnitter({'GET /users/:userId/projects': () => buildPage([])});

  expect(await screen.findByText('No shared projects')).toBeOnTheScreen();
});

test("the user's own page has no menu", async () => {
  await renderKnitter({}, buildUser().id);

  await screen.findByText('Joined March 2026');

  expect(screen.queryByLabelText('Knitter options')).not.toBeOnTheScreen();
});

test.each([
  [404, "This knitter isn't available"],
  [503, "Can't load right now"],
])('status %i shows "%s"', async (status, expectedTitle) => {
  await renderKnitter({'GET /users/:userId': () => buildErrorResponse(status)});

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
