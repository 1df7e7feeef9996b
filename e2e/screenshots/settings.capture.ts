import { callApi, createUser, signInByApi } from '../support/api';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

async function openAsPerformer({ openApp }, path) {
  return openApp({
    user: await signInByApi('performer@example.com'),
    path,
    pushPermission: 'denied',
  });
}

async function openSheet(context, path, buttonKey) {
  const page = await openAsPerformer(context, path);
  await page.getByRole('button', { name: context.t(buttonKey) }).click();
  return page;
}

captureQueryScreen('settings', (context) => openAsPerformer(context, 'settings'));
captureScreen('settings-language-sheet', (context) =>
  openSheet(context, 'settings', 'account.language'),
);
captureScreen('settings-roles-sheet', (context) =>
  openSheet(context, 'settings', 'settings.roles.title'),
);
captureScreen('settings-sign-out-sheet', (context) =>
  openSheet(context, 'settings', 'settings.signOut.action'),
);
captureQueryScreen('help', (context) => openAsPerformer(context, 'help'));
captureQueryScreen('delete-account', (context) =>
  openAsPerformer(context, 'settings/delete-account'),
);
captureScreen('delete-account-sheet', (context) =>
  openSheet(context, 'settings/delete-account', 'settings.deletion.action'),
);

captureQueryScreen('blocked-users', async ({ openApp }) => {
  const user = await createUser();
  for (const displayName of ['Щ'.repeat(50), 'Best Rent', 'Тарас Мельниченко']) {
    await callApi(user, `PUT /me/blocks/${(await createUser({ displayName })).id}`);
  }
  return openApp({ user, path: 'settings/blocked' });
});

captureState('blocked-users-empty', (context) => openAsPerformer(context, 'settings/blocked'));
