import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {buildProjectCard, buildYarn} from '../../../dev/testing/exampleData';
import {
  buildFeedPage,
  pullToRefresh,
  renderFeed,
  scrollToEnd,
} from '../../../dev/testing/feedTesting';
import {restartApp} from '../../../dev/testing/renderApp';

const FIRST_PAGE = buildFeedPage([buildProjectCard()], {nextCursor: 'page-2'});
const LAST_PAGE = buildFeedPage([buildProjectCard({title: 'Harbour Yoke'})]);

const renderCard = fields =>
  renderFeed({page: buildFeedPage([buildProjectCard(fields)])});

describe('a card', () => {
  test('shows the latest note', async () => {
    await renderCard({latestNote: 'Blocked at last.'});

    expect(await screen.findByText('Blocked at last.')).toBeOnTheScreen();
  });

  test('shows the position of the photo after a swipe', async () => {
    await renderCard({photoIds: ['photo-1', 'photo-2']});

    fireEvent.scroll(await screen.findByLabelText('Cable Hat, photo 1 of 2'), {
      nativeEvent: {contentOffset: {x: 700}},
    });

    expect(screen.getByText('2/2', {hidden: true})).toBeOnTheScreen();
  });

  test('without photos shows the progress on its swatch', async () => {
    await renderCard({progressPercent: 40});

    expect(
      await screen.findByText('In progress · 40%', {hidden: true}),
    ).toBeOnTheScreen();
  });

  test('opens its project after one tap on a photo', async () => {
    const {pressButton, server} = await renderCard({
      id: 'hat',
      photoIds: ['photo-1'],
    });

    await pressButton(/photo 1 of 1/);

    await screen.findByRole('button', {name: 'Retry'});
    expect(server.listRequests('GET /projects/hat')).toHaveLength(1);
  });

  test('leaves the feed once its project is found to be unavailable', async () => {
    const {pressButton, server, user} = await renderFeed({
      handlers: {
        'GET /projects/:projectId': () =>
          buildErrorResponse(404, 'project_not_found'),
      },
    });
    const title = await screen.findByText('Cable Hat');
    server.setHandler('GET /feed', () => buildFeedPage([]));

    await user.press(title);
    await pressButton('Go back');

    expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
  });

  test("opens one knitter's page after a double tap on the nickname", async () => {
    const {pressButton} = await renderFeed();
    const nickname = await screen.findByText('northloop');

    fireEvent.press(nickname);
    fireEvent.press(nickname);
    await screen.findByText("Can't load right now");
    await pressButton('Back');

    expect(await screen.findByText('Cable Hat')).toBeOnTheScreen();
  });

  test('filters the feed by the brand and color of a pressed yarn', async () => {
    const {pressButton, listFeedQueries} = await renderCard({
      yarns: [buildYarn({brand: 'Rowan', colorName: 'Navy'})],
    });

    await pressButton('Rowan · Navy');

    await waitFor(() =>
      expect(listFeedQueries().at(-1)).toEqual({brand: 'Rowan', color: 'blue'}),
    );
  });
});

describe('paging', () => {
  test('the next page loads at the end of the list', async () => {
    await renderFeed({
      handlers: {
        'GET /feed': ({query}) =>
          query.cursor === 'page-2' ? LAST_PAGE : FIRST_PAGE,
      },
    });

    await scrollToEnd();

    expect(await screen.findByText('Harbour Yoke')).toBeOnTheScreen();
  });

  test('Retry loads a next page that failed', async () => {
    const {pressButton, server} = await renderFeed({
      handlers: {
        'GET /feed': ({query}) =>
          query.cursor ? buildErrorResponse(503) : FIRST_PAGE,
      },
    });
    await scrollToEnd();
    await screen.findByText("Couldn't load more.");
    server.setHandler('GET /feed', () => LAST_PAGE);

    await pressButton('Retry');

    expect(await screen.findByText('Harbour Yoke')).toBeOnTheScreen();
  });

  test('the last page ends with a mark', async () => {
    await renderFeed({page: LAST_PAGE});

    expect(await screen.findByText("You're all caught up.")).toBeOnTheScreen();
  });

  test('pull-to-refresh reloads the list', async () => {
    const {server} = await renderFeed();
    await screen.findByText('Cable Hat');
    server.setHandler('GET /feed', () => LAST_PAGE);

    await pullToRefresh();

    expect(await screen.findByText('Harbour Yoke')).toBeOnTheScreen();
  });

  test('pressing the tab again scrolls to the top', async () => {
    const {user} = await renderFeed();
    await screen.findByText('Cable Hat');
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await user.press(screen.getByRole('button', {name: /^Feed/}));

    await waitFor(() =>
      expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0})),
    );
  });
});

test('an empty feed invites sharing', async () => {
  await renderFeed({page: buildFeedPage([])});

  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
});

describe('without a connection', () => {
  test('the saved first page is shown after a restart', async () => {
    const {platform} = await renderFeed();
    await screen.findByText('Cable Hat');
    act(() => platform.device.setOnline(false));

    await restartApp(platform, {initialRoute: 'Feed'});

    expect(await screen.findByText('Cable Hat')).toBeOnTheScreen();
  });

  test('a failed refresh marks the cards as a saved copy', async () => {
    const {platform} = await renderFeed();
    await screen.findByText('Cable Hat');
    act(() => platform.device.setOnline(false));

    await pullToRefresh();

    expect(await screen.findByText('Saved copy · Just now')).toBeOnTheScreen();
  });

  test('"Check again" marks an empty feed as a saved copy', async () => {
    const {platform, pressButton} = await renderFeed({page: buildFeedPage([])});
    await screen.findByText('Nothing shared yet');
    act(() => platform.device.setOnline(false));

    await pressButton('Check again');

    expect(await screen.findByText('Saved copy · Just now')).toBeOnTheScreen();
  });

  test('the error is shown when nothing is saved', async () => {
    await renderFeed({isOnline: false});

    expect(await screen.findByText("Can't load right now")).toBeOnTheScreen();
  });
});

test('Retry loads a feed that failed', async () => {
  const {pressButton, server} = await renderFeed({
    handlers: {'GET /feed': () => buildErrorResponse(503)},
  });
  await screen.findByText("Can't load right now");
  server.setHandler('GET /feed', () => LAST_PAGE);

  await pressButton('Retry');

  expect(await screen.findByText('Harbour Yoke')).toBeOnTheScreen();
});
