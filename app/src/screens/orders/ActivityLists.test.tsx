import { screen } from '@testing-library/react-native';

import { buildPage, VIEWER } from '../../../test-support/factories';
import { pressElement, renderApp } from '../../../test-support/renderApp';

test.each([
  [['client'], 'Post an order'],
  [['client', 'performer'], 'Browse open orders'],
])('the empty project list of the roles %j offers "%s"', async (roles, expectedLabel) => {
  await renderApp({
    screenName: 'Home',
    params: { screen: 'Activity' },
    account: { ...VIEWER, roles },
    routes: { 'GET /me/projects': buildPage() },
  });

  await pressElement('tab', 'Projects');

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
