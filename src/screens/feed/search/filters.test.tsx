import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderFeed} from '../../../../dev/testing/feedTesting';
import {navigationRef} from '../../../navigation/linking';

const handlers = {
  'GET /feed/suggestions': ({query}) => ({
    items: [
      {
        kind: 'brand',
        label: query.q === 'ist' ? 'Ístex' : 'Rowan',
        segments: [],
      },
    ],
  }),
};

test.each([
  ['checkbox', 'Rowan', {brand: 'Rowan'}],
  ['radio', 'Green', {color: 'green'}],
  ['checkbox', 'Aran', {weight: 'aran'}],
  ['checkbox', 'Finished', {status: 'finished'}],
])('the %s "%s" adds %j to the text search', async (role, name, filter) => {
  const {user, pressButton, listFeedQueries} = await renderFeed({
    params: {q: 'hat'},
    handlers,
  });
  await pressButton('Filters');

  await user.press(await screen.findByRole(role, {name}));

  await waitFor(() =>
    expect(listFeedQueries().at(-1)).toEqual({q: 'hat', ...filter}),
  );
});

test('the sheet finds a brand by its name', async () => {
  const {pressButton} = await renderFeed({handlers});
  await pressButton('Filters');

  fireEvent.changeText(await screen.findByLabelText('Find a brand'), 'ist');

  expect(
    await screen.findByRole('checkbox', {name: 'Ístex'}),
  ).toBeOnTheScreen();
});

test('Reset removes the filters and keeps the text', async () => {
  const {pressButton, listFeedQueries} = await renderFeed({
    params: {q: 'hat', brand: 'Rowan', color: 'blue'},
  });
  await pressButton('Filters, 2 on');

  await pressButton('Reset');

  await waitFor(() => expect(listFeedQueries().at(-1)).toEqual({q: 'hat'}));
});

test('a chip removes only its filter', async () => {
  const {pressButton, listFeedQueries} = await renderFeed({
    params: {brand: 'Rowan', activeWithinDays: 30},
  });

  await pressButton('Remove Last 30 days');

  await waitFor(() =>
    expect(listFeedQueries().at(-1)).toEqual({brand: 'Rowan'}),
  );
});

test('navigation params replace the current search', async () => {
  const {listFeedQueries} = await renderFeed({
    params: {q: 'hat', color: 'red'},
  });
  await screen.findByText('Cable Hat');

  act(() =>
    navigationRef.navigate('Tabs', {screen: 'Feed', params: {brand: 'Rowan'}}),
  );

  await waitFor(() =>
    expect(listFeedQueries().at(-1)).toEqual({brand: 'Rowan'}),
  );
  expect(screen.getByLabelText('Search the feed')).toHaveDisplayValue('');
});

test('a pattern name past the query limit is searched by its beginning', async () => {
  const {listFeedQueries} = await renderFeed({params: {q: 'a'.repeat(200)}});

  await screen.findByText('Cable Hat');

  expect(listFeedQueries()).toEqual([{q: 'a'.repeat(100)}]);
});
