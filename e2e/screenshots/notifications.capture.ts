import { createUser, signInByApi } from '../support/api';
import { createOffer, createOrder } from '../support/orders';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

captureQueryScreen('notifications', async ({ openApp }) =>
  openApp({ user: await signInByApi('client@example.com'), path: 'notifications' }),
);

captureScreen('notifications-empty', async ({ openApp }) =>
  openApp({ user: await createUser(), path: 'notifications', pushPermission: 'undetermined' }),
);

captureState('notifications-longest-text', async ({ openApp }) => {
  const client = await createUser();
  const order = await createOrder(client, { title: 'Щ'.repeat(80), city: 'Uzhhorod' });
  await createOffer(await createUser(), order, { price: 9999999.99 });
  return openApp({ user: client, path: 'notifications' });
});
