import { screen } from '@testing-library/react-native';

import { buildPage, buildUser } from '../../../test-support/factories';
import { pressButton, renderApp } from '../../../test-support/renderApp';

function renderBlockedUser(user) {
  return renderApp({
    screenName: 'BlockedUsers',
    routes: {
      'GET /me/blocks': buildPage([{ id: 'block', user, createdAt: Date.now() }]),
      [`DELETE /me/blocks/${user.id}`]: '',
    },
  });
}

test('an unblocked user leaves the list', async () => {
  const { server } = await renderBlockedUser(buildUser());
  server.routes['GET /me/blocks'] = buildPage();

  await pressButton('Unblock');
  await pressButton('Unblock');

  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});

test('a blocked user who deleted the account is listed as "Deleted user"', async () => {
  await renderBlockedUser(buildUser({ isDeleted: true }));

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});
