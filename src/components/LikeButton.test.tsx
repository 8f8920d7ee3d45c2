import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse} from '../../dev/fakes/FakeServer';
import {createDeferred} from '../../dev/testing/createDeferred';
import {
  buildProject,
  buildProjectCard,
  buildUser,
} from '../../dev/testing/exampleData';
import {
  buildFeedPage,
  pullToRefresh,
  renderFeed,
  scrollToEnd,
} from '../../dev/testing/feedTesting';

const CARD = buildProjectCard({id: 'hat', likeCount: 4, photoIds: ['photo-1']});
const PROJECT = buildProject({id: 'hat', owner: CARD.owner, likeCount: 4});
const LIKE_ROUTE = 'POST /projects/hat/like';
const UNLIKE_ROUTE = 'DELETE /projects/hat/like';
const LIKE_LABEL = 'Like Cable Hat, 4 likes';
const UNLIKE_LABEL = 'Unlike Cable Hat, 5 likes';

const renderCard = ({card = CARD, handlers = {}, ...options} = {}) =>
  renderFeed({
    page: buildFeedPage([card]),
    handlers: {
      [LIKE_ROUTE]: () => ({isLiked: true, likeCount: 5}),
      [UNLIKE_ROUTE]: () => ({isLiked: false, likeCount: 4}),
      ...handlers,
    },
    ...options,
  });

const doubleTapPhoto = async () => {
  const photo = await screen.findByLabelText('Cable Hat, photo 1 of 1');
  fireEvent.press(photo);
  fireEvent.press(photo);
};

test('a like shows before the server answers', async () => {
  await renderCard();

  fireEvent.press(await screen.findByLabelText(LIKE_LABEL));

  expect(screen.getByLabelText(UNLIKE_LABEL)).toBeOnTheScreen();
});

test('an unlike lowers the count', async () => {
  const {pressButton} = await renderCard({
    card: {...CARD, isLiked: true, likeCount: 5},
  });

  await pressButton(UNLIKE_LABEL);

  expect(await screen.findByLabelText(LIKE_LABEL)).toBeOnTheScreen();
});

test('a failed like is rolled back with a notice', async () => {
  const {pressButton} = await renderCard({
    handlers: {
      [LIKE_ROUTE]: () => buildErrorResponse(404, 'project_not_found'),
    },
  });

  await pressButton(LIKE_LABEL);

  await screen.findByText(
    "Couldn't update your like. This project is no longer available.",
  );
  expect(screen.getByLabelText(LIKE_LABEL)).toBeOnTheScreen();
});

test('taps during a request send only the final choice, after it', async () => {
  const likeResponse = createDeferred();
  const {pressButton, server} = await renderCard({
    handlers: {[LIKE_ROUTE]: () => likeResponse.promise},
  });
  for (const label of [LIKE_LABEL, UNLIKE_LABEL, LIKE_LABEL, UNLIKE_LABEL]) {
    await pressButton(label);
  }

  await act(async () => likeResponse.resolve({isLiked: true, likeCount: 5}));

  await waitFor(() =>
    expect(server.listRequests(':method /projects/hat/like')).toMatchObject([
      {route: LIKE_ROUTE},
      {route: UNLIKE_ROUTE},
    ]),
  );
});

test('a double tap on a photo likes the project', async () => {
  await renderCard();

  await doubleTapPhoto();

  expect(await screen.findByLabelText(UNLIKE_LABEL)).toBeOnTheScreen();
});

test('a double tap keeps an existing like', async () => {
  await renderCard({card: {...CARD, isLiked: true, likeCount: 5}});

  await doubleTapPhoto();

  expect(screen.getByLabelText(UNLIKE_LABEL)).toBeOnTheScreen();
});

test('a like on Project detail shows on the card', async () => {
  const {user, pressButton} = await renderCard({
    handlers: {'GET /projects/hat': () => PROJECT},
  });
  await user.press(await screen.findByText('Cable Hat'));
  await screen.findByRole('heading', {name: 'Cable Hat'});

  await pressButton(LIKE_LABEL);
  await pressButton('Back');

  expect(await screen.findByLabelText(UNLIKE_LABEL)).toBeOnTheScreen();
});

describe('a saved like', () => {
  const OTHER_CARD = buildProjectCard({title: 'Harbour Yoke'});

  const likeCard = async ({pressButton, server}) => {
    await pressButton(LIKE_LABEL);
    await waitFor(() =>
      expect(server.listRequests(LIKE_ROUTE)).toHaveLength(1),
    );
  };

  test('that another device has undone is gone after a refresh', async () => {
    await likeCard(await renderCard());

    await pullToRefresh();

    expect(await screen.findByLabelText(LIKE_LABEL)).toBeOnTheScreen();
  });

  test('that another device has undone is gone on Project detail', async () => {
    const app = await renderCard({
      handlers: {'GET /projects/hat': () => PROJECT},
    });
    await likeCard(app);

    await app.user.press(screen.getByText('Cable Hat'));
    await screen.findByRole('heading', {name: 'Cable Hat'});

    expect(screen.getByLabelText(LIKE_LABEL)).toBeOnTheScreen();
  });

  test('survives a refresh that started before it', async () => {
    const app = await renderCard({params: {q: 'hat'}});
    await screen.findByText('Cable Hat');
    const feedResponse = createDeferred();
    app.server.setHandler('GET /feed', () => feedResponse.promise);
    fireEvent(screen.getByLabelText('Search the feed'), 'submitEditing');
    await likeCard(app);

    feedResponse.resolve(buildFeedPage([CARD, OTHER_CARD]));
    await screen.findByText('Harbour Yoke');

    expect(screen.getByLabelText(UNLIKE_LABEL)).toBeOnTheScreen();
  });

  test('survives loading the next page', async () => {
    const firstPage = buildFeedPage([CARD], {nextCursor: 'page-2'});
    const app = await renderCard({
      handlers: {
        'GET /feed': ({query}) =>
          query.cursor ? buildErrorResponse(503) : firstPage,
      },
    });
    await scrollToEnd();
    await likeCard(app);
    app.server.setHandler('GET /feed', () => buildFeedPage([OTHER_CARD]));

    await app.pressButton('Retry');
    await screen.findByText('Harbour Yoke');

    expect(screen.getByLabelText(UNLIKE_LABEL)).toBeOnTheScreen();
  });
});

test('an own project shows its count without a button', async () => {
  await renderCard({card: {...CARD, owner: buildUser()}});

  await screen.findByText('4 likes');

  expect(screen.queryByLabelText(LIKE_LABEL)).not.toBeOnTheScreen();
});

test("a visitor's like opens Sign-in", async () => {
  const {pressButton} = await renderCard({account: null});

  await pressButton(LIKE_LABEL);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
