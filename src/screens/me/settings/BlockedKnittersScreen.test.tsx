import {screen} from '@testing-library/react-native';

import {buildPage, buildUserSummary} from '../../../../dev/testing/exampleData';
import {renderApp} from '../../../../dev/testing/renderApp';

const BLOCKED_USER = buildUserSummary({nickname: 'northloop'});

const renderBlockedKnitters = handlers =>
  renderApp({initialRoute: 'BlockedKnitters', handlers});

test('Unblock removes the knitter from the list', async () => {
  let blockedUsers = [BLOCKED_USER];
  const {user} = await renderBlockedKnitters({
    'GET /blocks': () => buildPage(blockedUsers),
    'DELETE /blocks/:userId': ({params}) => {
      blockedUsers = blockedUsers.filter(({id}) => id !== params.userId);
    },
  });

  await user.press(await screen.findByRole('button', {name: 'Unblock'}));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('a failed unblock shows a notice and can be repeated', async () => {
  const {user} = await renderBlockedKnitters({
    'GET /blocks': () => buildPage([BLOCKED_USER]),
  });

  await user.press(await screen.findByRole('button', {name: 'Unblock'}));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Unblock'})).toBeEnabled();
});

test('Retry loads the list after a failure', async () => {
  const {user, server} = await renderBlockedKnitters({});
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  server.setHandler('GET /blocks', () => buildPage([BLOCKED_USER]));

  await user.press(retryButton);

  expect(await screen.findByText('northloop')).toBeOnTheScreen();
});
