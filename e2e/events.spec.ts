import { readFile } from 'node:fs/promises';

import { callApi, createUser, generateCity } from './support/api';
import { createApplication, createEvent, createPlannedEvent, EVENT_DATE } from './support/events';
import { expect, test } from './support/fixtures';
import { createOffer } from './support/orders';
import { createEquipment } from './support/rental';
import {
  findButton,
  findField,
  findSheet,
  findTabBarItem,
  findText,
  pickDateTime,
  pressButton,
  selectSegment,
} from './support/screen';

const EVENT_TITLE = 'Riverside summer festival';

async function publishEvent(page) {
  await selectSegment(page, 'Events');
  await pressButton(page, 'Create an event');
  await findField(page, 'Event name').fill(EVENT_TITLE);
  await pressButton(page, 'Start date: Date');
  await pickDateTime(page, EVENT_DATE);
  await page.getByRole('switch', { name: 'Looking for people' }).click();
  await findField(page, 'Roles').fill('DJ');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Event plan');
}

async function applyAsDj(page) {
  await selectSegment(page, 'Events');
  await findText(page, EVENT_TITLE).click();
  await expect(findButton(page, 'Apply')).not.toHaveAttribute('aria-busy', 'true');
  await pressButton(page, 'Apply');
  await pressButton(page, 'DJ');
  await pressButton(page, 'Send application');
  await expect(findText(page, 'Awaiting an answer')).toBeVisible();
}

async function acceptApplication(page) {
  await selectSegment(page, 'Applications');
  await pressButton(page, 'Accept');
  await pressButton(page, 'Accept application');
  await selectSegment(page, 'Plan');
}

async function hireThroughOrder(page, organizer, performer) {
  await pressButton(page, 'Post an order');
  await findField(page, 'What do you need?').fill('Festival photographer');
  await pressButton(page, 'Category: Choose');
  await page.getByRole('radio', { name: 'Photo & video' }).click();
  await pressButton(page, 'Publish');
  await expect(findText(page, 'Open')).toBeVisible();
  const { items: orders } = await callApi(organizer, 'GET /me/orders');
  await createOffer(performer, orders[0], { price: 12000 });
  await pressButton(page, 'Accept');
  await pressButton(page, 'Accept offer');
  await expect(findText(page, 'Agreed price')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Open event plan');
}

async function requestEquipment(page, name) {
  await pressButton(page, 'Find equipment');
  await findText(page, name).click();
  await pressButton(page, 'Request booking');
  await expect(page.getByTestId('booking-total')).toBeVisible();
  await pressButton(page, 'Request booking');
  await expect(page.getByTestId('booking-total')).toBeHidden();
  await pressButton(page, 'Open event plan');
}

/** The agenda starts on the current week, which is empty. */
async function showFirstAgendaEntry(page) {
  await page.getByRole('button', { name: /^Go to / }).click();
}

test('acceptance check 9: an event date follows the language on every open screen', async ({
  openApp,
}) => {
  const year = new Date().getFullYear() + 1;
  const city = generateCity();
  const event = await createEvent(await createUser({ city }), {
    startsAt: Date.parse(`${year}-05-12T12:00Z`),
    endsAt: Date.parse(`${year}-05-12T15:00Z`),
  });
  const user = await createUser({ city, language: 'uk' });
  await createApplication(user, event);
  const page = await openApp({ user, locale: 'uk-UA', path: 'activity' });
  await selectSegment(page, 'Пропозиції');
  await pressButton(page, 'Заявки');
  await findText(page, `DJ · 12.05.${year} · ${city}`).click();
  await expect(findText(page, `12.05.${year}`)).toBeVisible();
  await pressButton(page, 'Назад');

  await findTabBarItem(page, 'Профіль').click();
  await pressButton(page, 'Налаштування');
  await page.getByRole('button', { name: 'Мова' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  const applicationText = page.getByText(`DJ · May 12, ${year} · ${city}`);
  await expect(findText(page, 'Settings')).toBeVisible();
  // The Orders tab is still mounted below Settings.
  await expect(applicationText).toBeAttached();
  await pressButton(page, 'Back');
  await findTabBarItem(page, 'Orders').click();
  await applicationText.click();
  await expect(findText(page, `May 12, ${year}`)).toBeVisible();
});

test('an organizer plans an event, and each party finds it in their agenda', async ({
  openApp,
}) => {
  test.slow();
  const city = generateCity();
  const organizer = await createUser({ city, displayName: 'River Events' });
  const performer = await createUser({ city, displayName: 'Olena K.' });
  const owner = await createUser({ city });
  await createEquipment(owner, { name: 'Digital mixer', dailyPrice: 2400 });
  const page = await openApp({ user: organizer });

  await publishEvent(page);
  const applicantPage = await openApp({ user: await createUser({ city }) });
  await applyAsDj(applicantPage);
  await acceptApplication(page);
  await hireThroughOrder(page, organizer, performer);
  await requestEquipment(page, 'Digital mixer');

  await expect(findText(page, '2 of 3 confirmed')).toBeVisible();
  await expect(findText(page, '₴12,000')).toBeVisible();
  await expect(findText(page, 'Agreed so far. ₴2,400 more is awaiting an answer.')).toBeVisible();

  const { items: bookings } = await callApi(owner, 'GET /me/bookings?direction=incoming');
  await callApi(owner, `POST /bookings/${bookings[0].id}/approve`);

  await expect(findText(page, '3 of 3 confirmed')).toBeVisible();
  await expect(findText(page, '₴14,400')).toBeVisible();

  await page.goto('/agenda');
  await showFirstAgendaEntry(page);
  await expect(findText(page, 'Pick up: Digital mixer')).toBeVisible();
  await expect(findText(page, EVENT_TITLE)).toBeVisible();
  await expect(findText(page, 'Project with Olena K. · ₴12,000')).toBeVisible();
  await expect(findText(page, 'Return: Digital mixer')).toBeVisible();

  await applicantPage.goto('/agenda');
  await showFirstAgendaEntry(applicantPage);
  await expect(findText(applicantPage, '6:00 PM · your role: DJ')).toBeVisible();

  const performerPage = await openApp({ user: performer, path: 'agenda' });
  await showFirstAgendaEntry(performerPage);
  await expect(findText(performerPage, 'Project with River Events · ₴12,000')).toBeVisible();

  const ownerPage = await openApp({ user: owner, path: 'agenda' });
  await showFirstAgendaEntry(ownerPage);
  await expect(findText(ownerPage, 'Hand over: Digital mixer')).toBeVisible();
  await expect(findText(ownerPage, 'Take back: Digital mixer')).toBeVisible();
});

test('cancelling an event lists its project and bookings, and leaves them unchanged', async ({
  openApp,
}) => {
  const { organizer, event } = await createPlannedEvent();
  const page = await openApp({ user: organizer, path: `events/${event.id}/plan` });
  await pressButton(page, 'More actions');
  await pressButton(page, 'Cancel event');
  await expect(findSheet(page)).toContainText(/Photographer.*Digital mixer.*Stage lights/);

  await pressButton(page, 'Continue');
  await findField(page, 'Reason').fill('Storm warning');
  await pressButton(findSheet(page), 'Cancel event');

  await expect(findText(page, 'Event cancelled').first()).toBeVisible();
  await expect(findText(page, '₴14,400')).toBeVisible();
});

test('"Add to calendar" hands over a file with the start of the event', async ({ openApp }) => {
  const event = await createEvent(await createUser({ city: generateCity() }));
  const page = await openApp({ user: await createUser(), path: `events/${event.id}` });
  const downloadPromise = page.waitForEvent('download');

  await pressButton(page, 'Add to calendar');

  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `DTSTART:${EVENT_DATE.replaceAll('-', '')}T120000Z`,
  );
});
