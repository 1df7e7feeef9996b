import { callApi, createUser, generateEmail } from './support/api';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary, generatePhoto } from './support/photos';
import { findButton, findField, findTabBarItem, findText, pressButton } from './support/screen';
import { createService } from './support/services';
import { completeOnboarding, signInWithEmailedCode } from './support/signIn';

async function startServiceWithPhoto(page, photoOptions) {
  await pressButton(page, 'Add service');
  await pressButton(page, 'Add photos');
  await chooseFromLibrary(page, await generatePhoto(page, photoOptions));
  await expect(findText(page, 'Cover')).toBeVisible();
}

/** Records the dimensions of each uploaded photo, because the server would resize it as well. */
function recordUploadDimensions(page) {
  return page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        globalThis.uploadDimensions = createImageBitmap(body.get('file')).then(
          ({ width, height }) => ({ width, height }),
        );
      }
      send.call(this, body);
    };
  });
}

test('acceptance check 1: a new performer’s profile shows their name and "Add service"', async ({
  openApp,
}) => {
  const page = await openApp({ pushPermission: 'undetermined' });

  await signInWithEmailedCode(page, generateEmail());
  await completeOnboarding(page, { name: 'Maria H.', roleTitles: ['Offer services'] });
  await findTabBarItem(page, 'Profile').click();

  await expect(findText(page, 'Maria H.')).toBeVisible();
  await expect(findText(page, 'My services')).toBeVisible();
  await expect(findText(page, 'No services yet')).toBeVisible();
  await expect(findButton(page, 'Add service')).toBeVisible();
});

test('a service is published with a 4000×3000 photo that arrives at 1600×1200', async ({
  openApp,
}) => {
  const page = await openApp({ user: await createUser(), path: 'profile' });
  await recordUploadDimensions(page);

  await startServiceWithPhoto(page, { width: 4000, height: 3000 });
  await findField(page, 'What do you offer?').fill('Saxophone for a party');
  await pressButton(page, 'Category: Choose');
  await page.getByRole('radio', { name: 'Music' }).click();
  await pressButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'Saxophone for a party' })).toBeVisible();
  await pressButton(page, 'Photo 1 of 1');
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  expect(await page.evaluate(() => globalThis.uploadDimensions)).toEqual({
    width: 1600,
    height: 1200,
  });
});

test('a double tap zooms a photo in the viewer', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: 'profile' });
  await startServiceWithPhoto(page);
  await pressButton(page, 'Photo 1 of 1');
  await pressButton(page, 'View');
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' });

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeCloseTo(page.viewportSize().width * 2.5);
});

test('"Request order" sends the performer a private order', async ({ openApp }) => {
  const performer = await createUser();
  const service = await createService(performer);
  const page = await openApp({ user: await createUser(), path: `services/${service.id}` });

  await pressButton(page, 'Request order');
  await pressButton(page, 'Send request');

  await expect
    .poll(() => callApi(performer, 'GET /me/received-orders'))
    .toMatchObject({ items: [{ title: service.title }] });
});

test('other users see an edited profile', async ({ openApp }) => {
  const performer = await createUser();
  const page = await openApp({ user: performer, path: 'profile' });
  await pressButton(page, 'Edit profile');
  await findField(page, 'Bio').fill('Natural light, no staged poses.');
  await findField(page, 'Skills').fill('Weddings, Retouching');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Changes saved')).toBeVisible();

  const clientPage = await openApp({ user: await createUser(), path: `users/${performer.id}` });

  await expect(findText(clientPage, 'Natural light, no staged poses.')).toBeVisible();
  await expect(findText(clientPage, 'Retouching')).toBeVisible();
});

test('blocking a performer reached from their service returns to Discover', async ({ openApp }) => {
  const service = await createService(await createUser({ displayName: 'Danylo S.' }));
  const page = await openApp({ user: await createUser(), path: `services/${service.id}` });
  await page.getByRole('button', { name: 'Danylo S.' }).click();
  await expect(page.getByRole('heading', { name: 'Danylo S.' })).toBeVisible();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Block');
  await pressButton(page.getByRole('dialog', { name: 'Block Danylo S.?' }), 'Block');

  await expect(findField(page, 'Search services')).toBeVisible();
});
