import { callApi, createUser, signInByApi } from '../support/api';
import { findButton, findField, findText, pressButton } from '../support/screen';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

const LONGEST_PROFILE = {
  displayName: 'Щ'.repeat(50),
  city: 'Ш'.repeat(80),
  bio: 'Довгий опис. '.repeat(76),
  skills: ['Ю'.repeat(40)],
};

async function openSeededProfile({ openApp }, login = 'performer') {
  return openApp({ user: await signInByApi(`${login}@example.com`), path: 'profile' });
}

async function openNewProfile({ openApp }, profile) {
  return openApp({
    user: await createUser({ displayName: 'Maria H.', city: 'Lviv', ...profile }),
    path: 'profile',
  });
}

async function openPublicProfile({ openApp }, user) {
  return openApp({ user: await createUser(), path: `users/${user.id}` });
}

async function openPerformerProfile(context) {
  return openPublicProfile(context, await signInByApi('performer@example.com'));
}

async function openEditor(context) {
  const page = await openSeededProfile(context);
  await pressButton(page, context.t('profile.edit'));
  return page;
}

async function scrollToHeading(page, name) {
  await page.getByRole('heading', { name, exact: true }).waitFor();
  await page.getByTestId('skeleton').filter({ visible: true }).first().waitFor({ state: 'hidden' });
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.parentElement.scrollIntoView({ container: 'nearest' }));
  return page;
}

captureScreen('profile', openSeededProfile);
captureQueryScreen('profile-new-performer', (context) =>
  openNewProfile(context, { roles: ['performer'] }),
);
captureScreen('profile-new-client', (context) => openNewProfile(context, { roles: [] }));
captureState('profile-longest-text', (context) => openNewProfile(context, LONGEST_PROFILE));

for (const [login, listingType] of [
  ['performer', 'service'],
  ['organizer', 'event'],
  ['rental', 'equipment'],
]) {
  captureScreen(`profile-${listingType}-list`, async (context) =>
    scrollToHeading(
      await openSeededProfile(context, login),
      context.t(`profile.own.${listingType}.title`),
    ),
  );
  captureState(`public-profile-${listingType}-list`, async (context) => {
    const page = await openPublicProfile(context, await signInByApi(`${login}@example.com`));
    return scrollToHeading(page, context.t(`listings.segments.${listingType}`));
  });
}

captureScreen('profile-editor', openEditor);

captureState('profile-editor-invalid', async (context) => {
  const page = await openEditor(context);
  await findField(page, 'Name').fill('O');
  await findField(page, 'Skills').fill('Documentary coverage of weddings and family events');
  await pressButton(page, 'Save');
  return page;
});

captureQueryScreen('public-profile', openPerformerProfile);
captureState('public-profile-empty', async (context) =>
  openPublicProfile(context, await createUser()),
);
captureState('public-profile-longest-text', async (context) =>
  openPublicProfile(context, await createUser(LONGEST_PROFILE)),
);

captureState('portfolio', async (context) => {
  const page = await openPerformerProfile(context);
  await findText(page, 'All 6').first().click();
  return page;
});

captureState('public-profile-deleted-user', async (context) => {
  const user = await createUser();
  await callApi(user, 'DELETE /me');
  return openPublicProfile(context, user);
});

captureScreen('profile-moderator', (context) => openSeededProfile(context, 'moderator'));

captureScreen('role-gate-sheet', async (context) => {
  const page = await openNewProfile(context, { roles: [] });
  await page.getByRole('button', { name: context.t('account.roles.organizer.title') }).click();
  return page;
});

captureScreen('block-sheet', async (context) => {
  const page = await openPerformerProfile(context);
  await findButton(page, context.t('common.moreActions')).first().click();
  await pressButton(page, context.t('safety.block.action'));
  return page;
});
