import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {createDeferred} from '../../../../dev/testing/createDeferred';
import {buildProjectCard} from '../../../../dev/testing/exampleData';
import {
  buildFeedPage,
  buildSegments,
  renderFeed,
} from '../../../../dev/testing/feedTesting';
import {restartApp} from '../../../../dev/testing/renderApp';
import {lightColors} from '../../../styles/tokens';

const getSearchField = () => screen.getByLabelText('Search the feed');

const submitSearch = async text => {
  fireEvent.changeText(getSearchField(), text);
  fireEvent(getSearchField(), 'submitEditing');
  await screen.findByText("That's every match.");
};

const focusBlankField = () => {
  fireEvent(getSearchField(), 'focus');
  fireEvent.changeText(getSearchField(), '');
};

const renderMatch = (field, markedText) =>
  renderFeed({
    params: {q: 'cable'},
    page: buildFeedPage([buildProjectCard({id: 'hat'})], {
      matches: {hat: [{field, segments: buildSegments(markedText)}]},
    }),
  });

describe('typing', () => {
  test('sends one trimmed search when it stops', async () => {
    const {listFeedQueries} = await renderFeed();
    await screen.findByText('Cable Hat');

    [' h', ' ha', ' hat '].forEach(text =>
      fireEvent.changeText(getSearchField(), text),
    );

    await screen.findByText("That's every match.");
    expect(listFeedQueries()).toEqual([{}, {q: 'hat'}]);
  });

  test('searches from one character', async () => {
    const {listFeedQueries} = await renderFeed();

    fireEvent.changeText(getSearchField(), '숄');

    await screen.findByText("That's every match.");
    expect(listFeedQueries().at(-1)).toEqual({q: '숄'});
  });

  test('keeps later results when an earlier response arrives late', async () => {
    const slowResponse = createDeferred();
    const socksPage = buildFeedPage([buildProjectCard({title: 'Socks'})]);
    await renderFeed({
      params: {q: 'hat'},
      handlers: {
        'GET /feed': ({query}) =>
          query.q === 'hat' ? slowResponse.promise : socksPage,
      },
    });
    await submitSearch('socks');

    await act(async () =>
      slowResponse.resolve(buildFeedPage([buildProjectCard()])),
    );

    const lateCard = screen.findByText('Cable Hat', {}, {timeout: 200});
    await expect(lateCard).rejects.toThrow('Unable to find');
  });

  test('the search key repeats an unchanged search', async () => {
    const {listFeedQueries} = await renderFeed({params: {q: 'hat'}});
    await screen.findByText('Cable Hat');

    fireEvent(getSearchField(), 'submitEditing');

    await waitFor(() =>
      expect(listFeedQueries()).toEqual([{q: 'hat'}, {q: 'hat'}]),
    );
  });
});

describe('results', () => {
  test('highlight the match in the title', async () => {
    await renderMatch('title', '[Cable] Hat');

    expect(await screen.findByText('Cable')).toHaveStyle({
      backgroundColor: lightColors.warningContainer,
    });
  });

  test('name a matching field that is not the title', async () => {
    await renderMatch('pattern', 'Tidewater [Cable]s');

    expect(
      await screen.findByText('Pattern: Tidewater Cables'),
    ).toBeOnTheScreen();
  });

  test.each([
    [{value: 1, isCapped: false}, '1 record'],
    [{value: 100, isCapped: false}, '100 records'],
    [{value: 100, isCapped: true}, '100+ records'],
  ])('show the count %j as "%s"', async (count, expectedText) => {
    await renderFeed({
      params: {q: 'hat'},
      page: buildFeedPage([buildProjectCard()], {count}),
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('without results', () => {
  const renderTypo = () =>
    renderFeed({
      params: {q: 'malabirgo', color: 'blue'},
      page: buildFeedPage([], {correction: 'Malabrigo'}),
    });

  test('the correction replaces the text', async () => {
    const {pressButton} = await renderTypo();

    await pressButton('Did you mean Malabrigo?');

    await screen.findByText('No records match');
    expect(getSearchField()).toHaveDisplayValue('Malabrigo');
  });

  test('"Clear search" removes the text and the filters', async () => {
    const {pressButton, listFeedQueries} = await renderTypo();

    await pressButton('Clear search');

    await waitFor(() => expect(listFeedQueries().at(-1)).toEqual({}));
  });
});

test.each([
  ['Brand: Blue Sky', {brand: 'Blue Sky'}],
  ['Pattern: Bluebell', {q: 'Bluebell'}],
  ['Colour family: Blue', {color: 'blue'}],
])('the suggestion "%s" searches for %j', async (name, expectedQuery) => {
  const items = [
    {kind: 'brand', label: 'Blue Sky', segments: buildSegments('[Blu]e Sky')},
    {kind: 'pattern', label: 'Bluebell', segments: buildSegments('[Blu]ebell')},
  ];
  const {pressButton, listFeedQueries} = await renderFeed({
    params: {q: 'blu'},
    handlers: {'GET /feed/suggestions': () => ({items})},
  });

  await pressButton(name);

  await waitFor(() => expect(listFeedQueries().at(-1)).toEqual(expectedQuery));
});

describe('recent searches', () => {
  test('are offered on focus after a restart', async () => {
    const {platform} = await renderFeed();
    await submitSearch('mohair');
    await restartApp(platform, {initialRoute: 'Feed'});

    fireEvent(getSearchField(), 'focus');

    expect(
      await screen.findByRole('button', {name: 'mohair'}),
    ).toBeOnTheScreen();
  });

  test('list a repeated search once, in first position', async () => {
    await renderFeed();
    for (const text of ['mohair', 'socks', 'Mohair']) {
      await submitSearch(text);
    }

    focusBlankField();

    const labels = await screen.findAllByText(/^(mohair|socks)$/i);
    expect(labels.map(label => label.props.children)).toEqual([
      'Mohair',
      'socks',
    ]);
  });

  test('are removed by Clear', async () => {
    const {pressButton} = await renderFeed();
    await submitSearch('mohair');
    focusBlankField();

    await pressButton('Clear');

    expect(screen.queryByText('mohair')).not.toBeOnTheScreen();
  });
});

test('Cancel returns from the focused field to the feed', async () => {
  const {pressButton} = await renderFeed();
  fireEvent(getSearchField(), 'focus');

  await pressButton('Cancel');

  expect(await screen.findByText('Cable Hat')).toBeOnTheScreen();
});

describe("Android's back gesture", () => {
  afterEach(() => jest.restoreAllMocks());

  test('clears the search text', async () => {
    await renderFeed();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await submitSearch('mohair');
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    await screen.findByText("You're all caught up.");
    expect(getSearchField()).toHaveDisplayValue('');
  });
});
