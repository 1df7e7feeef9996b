import { screen } from '@testing-library/react-native';

import { buildPage, VIEWER } from '../../test-support/factories';
import { buildNotification } from '../../test-support/notificationFactories';
import { buildProject } from '../../test-support/orderFactories';
import { pressElement, renderApp } from '../../test-support/renderApp';

test('a closed project list stays readable offline after a notification outdates it', async () => {
  const project = buildProject({ client: VIEWER });
  const { receiveSocketEvent, setOnline } = await renderApp({
    screenName: 'Home',
    params: { screen: 'Activity' },
    routes: { 'GET /me/orders': buildPage(), 'GET /me/projects': buildPage([project]) },
  });
  await pressElement('tab', 'Projects');
  await pressElement('tab', 'My orders');
  await receiveSocketEvent('notification:new', buildNotification({ kind: 'offer_received' }));

  await setOnline(false);
  await pressElement('tab', 'Projects');

  expect(screen.getByText(project.order.title)).toBeOnTheScreen();
});
