import { callApi, createUser, signInByApi } from '../support/api';
import { API_URL } from '../support/environment';
import { chooseFromLibrary, generatePhoto } from '../support/photos';
import { findField, findText, pressButton } from '../support/screen';
import { createService } from '../support/services';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

async function findSeededService() {
  const { items } = await callApi(await signInByApi('performer@example.com'), 'GET /me/services');
  return items.find(({ photos, active }) => active && photos.length > 1);
}

async function openSeededService({ openApp }) {
  const service = await findSeededService();
  return openApp({ user: await createUser(), path: `services/${service.id}` });
}

async function openOwnService({ openApp }, fields) {
  const user = await createUser();
  const service = await createService(user, { city: 'Uzhhorod', ...fields });
  return openApp({ user, path: `services/${service.id}` });
}

async function openEditor({ openApp, t }) {
  const page = await openApp({ user: await createUser(), path: 'profile' });
  await pressButton(page, t('profile.own.service.add'));
  return page;
}

async function addPhoto(page, t, color) {
  await pressButton(page, t('photos.addSeveral'));
  await chooseFromLibrary(page, await generatePhoto(page, { color }), t('photos.library'));
}

captureQueryScreen('service', openSeededService);
captureScreen('service-owner', openOwnService);
captureState('service-paused', (context) => openOwnService(context, { active: false, price: 0 }));

captureScreen('service-longest-text', async ({ openApp }) => {
  const service = await createService(await createUser({ displayName: 'Ш'.repeat(50) }), {
    title: 'Щ'.repeat(80),
    city: 'Ш'.repeat(80),
    description: 'Довгий опис. '.repeat(230),
    price: 9999999.99,
  });
  return openApp({ user: await createUser(), path: `services/${service.id}` });
});

captureState('service-scrolled', async (context) => {
  const page = await openSeededService(context);
  await findText(page, 'Reviews').hover();
  await page.getByTestId('skeleton').filter({ visible: true }).waitFor({ state: 'hidden' });
  await page.mouse.wheel(0, 1000);
  return page;
});

captureState('service-deleted-user', async ({ openApp }) => {
  const performer = await createUser();
  const service = await createService(performer);
  await callApi(performer, 'DELETE /me');
  return openApp({ user: await createUser(), path: `services/${service.id}` });
});

captureScreen('photo-viewer', async (context) => {
  const page = await openSeededService(context);
  await page.getByTestId('photo-pager').click();
  return page;
});

captureScreen('service-editor', openEditor);

captureState('photo-source-sheet', async (context) => {
  const page = await openEditor(context);
  await pressButton(page, 'Add photos');
  return page;
});

captureScreen('service-editor-invalid', async ({ openApp, t }) => {
  const page = await openEditor({ openApp, t });
  await addPhoto(page, t, 'teal');
  await findText(page, t('photos.cover')).waitFor();
  await page.route(`${API_URL}/media`, (route) => route.abort());
  await addPhoto(page, t, 'crimson');
  await findText(page, t('photos.retry')).waitFor();
  await page.route(`${API_URL}/media`, () => {});
  await addPhoto(page, t, 'navy');
  await findText(page, '0%').waitFor();
  await pressButton(page, t('common.publish'));
  return page;
});

captureState('photo-menu', async (context) => {
  const page = await openEditor(context);
  await addPhoto(page, context.t, 'teal');
  await findText(page, 'Cover').click({ force: true });
  return page;
});

captureScreen('service-delete-sheet', async (context) => {
  const page = await openOwnService(context);
  await pressButton(page, context.t('common.moreActions'));
  await pressButton(page, context.t('common.delete'));
  return page;
});

captureScreen('camera-denied-sheet', async (context) => {
  const page = await openEditor(context);
  await pressButton(page, context.t('photos.addSeveral'));
  await pressButton(page, context.t('photos.camera'));
  await findText(page, context.t('photos.permission.title')).waitFor();
  return page;
});

captureScreen('category-sheet', async (context) => {
  const page = await openEditor(context);
  await page.getByRole('button', { name: context.t('listings.category') }).click();
  return page;
});

captureScreen('service-edit', async ({ openApp, t }) => {
  const user = await signInByApi('performer@example.com');
  const page = await openApp({ user, path: `services/${(await findSeededService()).id}` });
  await pressButton(page, t('services.edit'));
  return page;
});

captureState('service-editor-draft', async (context) => {
  const page = await openEditor(context);
  await findField(page, 'What do you offer?').fill('Saxophone for a wedding');
  await findField(page, 'Price').fill('1,500');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add service');
  return page;
});
