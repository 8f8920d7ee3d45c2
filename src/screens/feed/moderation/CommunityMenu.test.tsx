import {fireEvent, screen} from '@testing-library/react-native';

import {buildErrorResponse} from '../../../../dev/fakes/FakeServer';
import {buildProjectCard, buildUser} from '../../../../dev/testing/exampleData';
import {buildFeedPage, renderFeed} from '../../../../dev/testing/feedTesting';

const CARD = buildProjectCard();

const chooseMenuItem = async (name, options = {}) => {
  const app = await renderFeed({page: buildFeedPage([CARD]), ...options});
  await app.pressButton('Options for Cable Hat');
  await app.pressButton(name);
  return app;
};

const fillFlagForm = async (note, handleFlag = () => ({})) => {
  const app = await chooseMenuItem('Report project', {
    handlers: {'POST /flags': handleFlag},
  });
  await app.user.press(await screen.findByRole('radio', {name: 'Copyright'}));
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), note);
  return app;
};

test('an own card has no menu', async () => {
  await renderFeed({page: buildFeedPage([{...CARD, owner: buildUser()}])});

  await screen.findByText('Cable Hat');

  expect(
    screen.queryByLabelText('Options for Cable Hat'),
  ).not.toBeOnTheScreen();
});

test.each(['Report project', 'Block northloop'])(
  '"%s" opens Sign-in for a visitor',
  async name => {
    await chooseMenuItem(name, {account: null});

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  },
);

describe('a flag', () => {
  test('is sent with its reason and note', async () => {
    const {pressButton, server} = await fillFlagForm(' My chart ');

    await pressButton('Send report');

    await screen.findByText('Thank you. An editor will take a look.');
    expect(server.listRequests('POST /flags')).toMatchObject([
      {body: {projectId: CARD.id, reason: 'copyright', note: 'My chart'}},
    ]);
  });

  test('needs a reason', async () => {
    const {pressButton} = await chooseMenuItem('Report project');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('names the limit of a note that is too long', async () => {
    const {pressButton} = await fillFlagForm('a'.repeat(201));

    await pressButton('Send report');

    expect(
      await screen.findByText(/200 characters or fewer/),
    ).toBeOnTheScreen();
  });

  test('keeps its note when sending fails', async () => {
    const {pressButton} = await fillFlagForm('My chart', () =>
      buildErrorResponse(500),
    );

    await pressButton('Send report');

    await screen.findByText('Something went wrong. Please try again.');
    expect(screen.getByDisplayValue('My chart')).toBeOnTheScreen();
  });

  test('asks before its note is discarded', async () => {
    const {pressButton} = await fillFlagForm('My chart');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a block', () => {
  test('reloads the feed without the blocked user', async () => {
    const {pressButton, server} = await chooseMenuItem('Block northloop');
    server.setHandler(`PUT /blocks/${CARD.owner.id}`, () =>
      server.setHandler('GET /feed', () => buildFeedPage([])),
    );

    await pressButton('Block');

    expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
  });

  test('that fails shows a notice', async () => {
    const {pressButton} = await chooseMenuItem('Block northloop', {
      handlers: {'PUT /blocks/:userId': () => buildErrorResponse(500)},
    });

    await pressButton('Block');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });
});
