import {screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {
  buildPage,
  buildProject,
  buildStep,
  buildUserSummary,
  buildYarn,
} from '../../../dev/testing/exampleData';
import {renderFeed} from '../../../dev/testing/feedTesting';

const PROJECT = buildProject({
  owner: buildUserSummary(),
  patternName: 'Tidewater',
  yarns: [buildYarn({brand: 'Malabrigo', line: 'Rios'})],
});
const STEP_PAGE = buildPage([buildStep(PROJECT, {note: 'Cast on today.'})]);

const renderDetail = (handlers = {}) =>
  renderFeed({
    initialRoute: 'ProjectDetail',
    params: {projectId: PROJECT.id},
    handlers: {
      'GET /projects/:projectId': () => PROJECT,
      'GET /projects/:projectId/steps': () => STEP_PAGE,
      ...handlers,
    },
  });

test("shows the timeline without the owner's controls", async () => {
  await renderDetail();

  await screen.findByText('Cast on today.');

  expect(
    screen.queryByRole('button', {name: /Edit|Add step/}),
  ).not.toBeOnTheScreen();
});

test('the nickname opens the page of its user', async () => {
  const {pressButton, server} = await renderDetail();

  await pressButton('northloop');

  await waitFor(() =>
    expect(server.listRequests(`GET /users/${PROJECT.ownerId}`)).toHaveLength(
      1,
    ),
  );
});

test.each([
  [/Tidewater/, {q: 'Tidewater'}],
  [/Malabrigo Rios/, {brand: 'Malabrigo', q: 'Rios'}],
])('the row %s opens the search %j', async (name, expectedQuery) => {
  const {pressButton, listFeedQueries} = await renderDetail();

  await pressButton(name);

  await waitFor(() => expect(listFeedQueries()).toEqual([expectedQuery]));
});

test('a project that may not be seen is shown as unavailable', async () => {
  await renderDetail({
    'GET /projects/:projectId': () =>
      buildErrorResponse(404, 'project_not_found'),
  });

  expect(
    await screen.findByText("This project isn't available"),
  ).toBeOnTheScreen();
});

test('an unavailable project is requested once', async () => {
  const {server} = await renderDetail({
    'GET /projects/:projectId': () =>
      buildErrorResponse(404, 'project_not_found'),
  });

  await screen.findByText("This project isn't available");

  expect(server.listRequests('GET /projects/:projectId')).toHaveLength(1);
});

test("a link's project id is escaped in the request path", async () => {
  const {server} = await renderFeed({
    initialRoute: 'ProjectDetail',
    params: {projectId: '../feed'},
  });

  await screen.findByText("Can't load right now");

  expect(server.listRequests('GET /projects/..%2Ffeed')).toHaveLength(1);
});

test('Retry loads steps that failed', async () => {
  const {pressButton, server} = await renderDetail({
    'GET /projects/:projectId/steps': () => buildErrorResponse(503),
  });
  await screen.findByText("Couldn't load the steps.");
  server.setHandler('GET /projects/:projectId/steps', () => STEP_PAGE);

  await pressButton(/Retry/);

  expect(await screen.findByText('Cast on today.')).toBeOnTheScreen();
});

test('blocking the owner closes the project', async () => {
  const {pressButton} = await renderDetail({'PUT /blocks/:userId': () => null});
  await pressButton('Project options');
  await pressButton('Block northloop');

  await pressButton('Block');

  expect(await screen.findByText('Start your first project')).toBeOnTheScreen();
});
