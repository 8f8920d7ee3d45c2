import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildBrandTrend,
  buildColorTrend,
  buildTrends,
} from '../../../dev/testing/exampleTrends';
import {renderApp} from '../../../dev/testing/renderApp';

const TRENDS = buildTrends({
  brands: ['Alder', 'Birch', 'Cedar', 'Damson'].map(name =>
    buildBrandTrend({name}),
  ),
  colors: [buildColorTrend({family: 'blue'})],
});

const focusSearchBar = async () => {
  const app = await renderApp({
    initialRoute: 'Feed',
    handlers: {'GET /explore': () => TRENDS},
  });
  fireEvent(await screen.findByRole('searchbox'), 'focus');
  await screen.findByText('Trending now');
  return app;
};

test('the focused search bar lists the top three brands', async () => {
  await focusSearchBar();

  expect(screen.getAllByText('Yarn brand')).toHaveLength(3);
});

test('a color without projects is not trending', async () => {
  await focusSearchBar();

  expect(screen.getAllByText('Colour')).toHaveLength(1);
});

test.each([
  ['Birch', {brand: 'Birch'}],
  ['Blue', {color: 'blue'}],
])(
  '%s filters the Feed of the last 30 days with %j',
  async (title, expectedFilter) => {
    const {user, server} = await focusSearchBar();

    await user.press(screen.getByText(title));

    await waitFor(() =>
      expect(server.listRequests('GET /feed').at(-1).query).toEqual({
        ...expectedFilter,
        activeWithinDays: '30',
      }),
    );
  },
);
