import {screen, waitFor} from '@testing-library/react-native';

import {
  buildPage,
  buildProject,
  buildProjectCard,
  buildUserSummary,
} from '../../../dev/testing/exampleData';
import {
  buildBrandTrend,
  buildColorTrend,
  buildPopularProject,
  buildTrends,
} from '../../../dev/testing/exampleTrends';
import {renderApp} from '../../../dev/testing/renderApp';

const RISING_GREEN = {
  family: 'green',
  projectCount: 11,
  previousProjectCount: 9,
  projects: [buildProjectCard({id: 'cowl', title: 'Marram Cowl'})],
};

const renderExplore = fields =>
  renderApp({
    account: null,
    initialRoute: 'Explore',
    handlers: {
      'GET /explore': () =>
        buildTrends({
          brands: [buildBrandTrend()],
          colors: [buildColorTrend()],
          ...fields,
        }),
      'GET /projects/cowl': () =>
        buildProject({
          id: 'cowl',
          owner: buildUserSummary(),
          patternName: 'Dune Moss',
        }),
      'GET /projects/cowl/steps': () => buildPage([]),
    },
  });

test('a project shows its rank and its recent likes, not its total', async () => {
  await renderExplore({
    projects: [
      buildPopularProject(),
      buildPopularProject({
        title: 'Star Mittens',
        recentLikeCount: 7,
        likeCount: 90,
      }),
    ],
  });

  expect(
    await screen.findByRole('button', {
      name: 'Number 2. Star Mittens. northloop. 7 likes',
    }),
  ).toBeOnTheScreen();
});

test('"Top 20" opens the whole ranking', async () => {
  const {user} = await renderExplore({
    projects: Array.from({length: 20}, () => buildPopularProject()),
  });

  await user.press(await screen.findByRole('button', {name: 'Top 20'}));

  expect(
    await screen.findByRole('button', {name: /^Number 20\./}),
  ).toBeOnTheScreen();
});

test.each([
  [
    'a popular project',
    {projects: [buildPopularProject({id: 'cowl', title: 'Marram Cowl'})]},
  ],
  ['a photo of the rising color', {risingColor: RISING_GREEN}],
])('%s opens its project', async (_, fields) => {
  const {user} = await renderExplore(fields);

  await user.press(await screen.findByRole('button', {name: /Marram Cowl/}));

  expect(await screen.findByText('Dune Moss')).toBeOnTheScreen();
});

test.each([
  [/Harbour Mill/, {brand: 'Harbour Mill'}],
  [/Blue/, {color: 'blue'}],
  [/Green is catching on/, {color: 'green'}],
])(
  '%s opens the Feed of the last 30 days with %j',
  async (name, expectedFilter) => {
    const {user, server} = await renderExplore({risingColor: RISING_GREEN});

    await user.press(await screen.findByRole('button', {name}));

    await waitFor(() =>
      expect(server.listRequests('GET /feed').at(-1)?.query).toEqual({
        ...expectedFilter,
        activeWithinDays: '30',
      }),
    );
  },
);

test('a color without projects is a picture, not a button', async () => {
  await renderExplore();

  expect(
    await screen.findByRole('img', {name: 'Red. 0%. 0 projects'}),
  ).toBeOnTheScreen();
});

test('a brand without projects last week is marked "New"', async () => {
  await renderExplore({brands: [buildBrandTrend({isNew: true})]});

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('the rising color compares its count with last week', async () => {
  await renderExplore({risingColor: RISING_GREEN});

  expect(
    await screen.findByText('11 projects, up from 9 last week'),
  ).toBeOnTheScreen();
});

test('without history, a note says when movement appears', async () => {
  await renderExplore();

  expect(
    await screen.findByText(/appear after the first week/),
  ).toBeOnTheScreen();
});

test('without likes, the project section invites the first one', async () => {
  await renderExplore({projects: []});

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

test('without yarns, the brand section invites the first one', async () => {
  await renderExplore({projects: [buildPopularProject()], brands: []});

  expect(await screen.findByText('No yarns to count yet')).toBeOnTheScreen();
});

test('the info button explains how trends are counted', async () => {
  const {user} = await renderExplore();
  await screen.findByText('Harbour Mill');

  await user.press(
    screen.getByRole('button', {name: 'How trends are counted'}),
  );

  expect(
    await screen.findByText('Private projects are never counted.'),
  ).toBeOnTheScreen();
});
