import { generateEmail, signInByApi } from '../support/api';
import { findField, pressButton } from '../support/screen';
import { captureScreen, captureState } from './captureScreen';

async function requestCode({ openApp, t }, email) {
  const page = await openApp();
  await findField(page, t('auth.welcome.email')).fill(email);
  await pressButton(page, t('auth.welcome.requestCode'));
  return page;
}

async function openOnboarding({ openApp }) {
  return openApp({ user: await signInByApi(generateEmail()) });
}

async function openCitySheet({ openApp, t }) {
  const page = await openOnboarding({ openApp });
  await findField(page, t('account.name')).fill('Maria H.');
  await page.getByRole('button', { name: t('common.city.label') }).click();
  return page;
}

async function openRolesStep({ openApp, t }) {
  const page = await openCitySheet({ openApp, t });
  await findField(page, t('common.city.search')).fill('Kyiv');
  await findField(page, t('common.city.search')).press('Enter');
  await pressButton(page, t('common.continue'));
  await page.getByRole('checkbox').first().click();
  return page;
}

captureScreen('welcome', ({ openApp }) => openApp());

captureState('welcome-invalid', (context) => requestCode(context, 'maria@'));

captureState('code', (context) => requestCode(context, generateEmail()));

captureScreen('code-incorrect', async (context) => {
  const page = await requestCode(context, generateEmail());
  await findField(page, context.t('auth.code.label')).fill('482907');
  return page;
});

captureScreen('onboarding-profile', openOnboarding);

captureState('onboarding-profile-invalid', async (context) => {
  const page = await openOnboarding(context);
  await pressButton(page, 'Continue');
  return page;
});

captureScreen('city-sheet', openCitySheet);
captureScreen('onboarding-roles', openRolesStep);

captureScreen('onboarding-push', async (context) => {
  const page = await openRolesStep(context);
  await pressButton(page, context.t('common.continue'));
  return page;
});
