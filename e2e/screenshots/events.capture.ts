import { callApi, createUser, getFutureDate, signInByApi } from '../support/api';
import { createApplication, createEvent, createPlannedEvent, EVENT_DATE } from '../support/events';
import { expect } from '../support/fixtures';
import { createProject } from '../support/orders';
import {
  findButton,
  findField,
  findSheet,
  pickDateTime,
  pressButton,
  selectSegment,
} from '../support/screen';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

const LONGEST_FIELDS = {
  title: 'Щ'.repeat(80),
  city: 'Ш'.repeat(80),
  venue: 'Довга адреса. '.repeat(8),
  description: 'Довгий опис. '.repeat(230),
  rolesWanted: ['Ж'.repeat(40), 'Ю'.repeat(40)],
  endsAt: Date.parse(`${getFutureDate(70)}T01:00Z`),
};

/** Opens `suffix` below the link of a planned event, as one of its parties. */
async function openPlannedEvent({ openApp }, party, suffix = '', eventFields = {}) {
  const parties = await createPlannedEvent(eventFields);
  return openApp({ user: parties[party], path: `events/${parties.event.id}${suffix}` });
}

async function openNewEvent({ openApp }, suffix) {
  const organizer = await createUser({ city: 'Uzhhorod' });
  const event = await createEvent(organizer);
  return openApp({ user: organizer, path: `events/${event.id}${suffix}` });
}

async function openEventAfter({ openApp }, buildRoute, body?) {
  const { organizer, applicant, event } = await createPlannedEvent();
  await callApi(organizer, buildRoute(event), body);
  return openApp({ user: applicant, path: `events/${event.id}` });
}

async function openEditor({ openApp, t }) {
  const page = await openApp({ user: await createUser({ city: 'Yaremche' }) });
  await selectSegment(page, t('listings.segments.event'));
  await pressButton(page, t('discover.empty.createEvent'));
  return page;
}

async function openPlanMenuItem(context, labelKey) {
  const page = await openPlannedEvent(context, 'organizer', '/plan');
  await pressButton(page, context.t('common.moreActions'));
  await pressButton(page, context.t(labelKey));
  return page;
}

async function openApplicationList({ openApp, t }, user) {
  const page = await openApp({ user, path: 'activity' });
  await selectSegment(page, t('activity.offers'));
  await page.getByRole('button', { name: t('activity.applications') }).click();
  return page;
}

captureQueryScreen('event', async ({ openApp }) => {
  const { items: events } = await callApi(
    await signInByApi('organizer@example.com'),
    'GET /me/events',
  );
  return openApp({ user: await createUser(), path: `events/${events[0].id}` });
});
captureScreen('event-organizer', (context) => openPlannedEvent(context, 'organizer'));
captureScreen('event-applicant', (context) => openPlannedEvent(context, 'applicant'));
captureState('event-longest-text', (context) =>
  openPlannedEvent(context, 'owner', '', LONGEST_FIELDS),
);
captureState('event-cancelled', (context) =>
  openEventAfter(context, (event) => `POST /events/${event.id}/cancel`, {
    reason: 'The embankment is closed for repairs.',
  }),
);
captureState('event-deleted', (context) =>
  openEventAfter(context, (event) => `DELETE /events/${event.id}`),
);

captureScreen('event-editor', openEditor);
captureState('event-editor-invalid', async (context) => {
  const page = await openEditor(context);
  await pressButton(page, 'Start date: Date');
  await pickDateTime(page, getFutureDate(-1));
  await pressButton(page, 'End time: 9:00 PM');
  await pickDateTime(page, '17:00');
  await pressButton(page, 'Publish');
  return page;
});
captureScreen('event-editor-roles', async (context) => {
  const page = await openPlanMenuItem(context, 'common.edit');
  await findButton(page, context.t('photos.addOne')).scrollIntoViewIfNeeded();
  return page;
});
captureScreen('event-move-sheet', async (context) => {
  const page = await openPlanMenuItem(context, 'common.edit');
  await findField(page, context.t('events.editor.venue')).fill('Castle park');
  await pressButton(page, context.t('common.save'));
  await findSheet(page).waitFor();
  return page;
});
captureScreen('event-cancel-sheet', async (context) => {
  const page = await openPlanMenuItem(context, 'events.cancel.action');
  await findButton(page, context.t('common.continue')).waitFor();
  return page;
});

captureQueryScreen('event-plan', (context) => openPlannedEvent(context, 'organizer', '/plan'));
captureState('event-plan-empty', (context) => openNewEvent(context, '/plan'));

captureScreen('event-applications', (context) =>
  openPlannedEvent(context, 'organizer', '/applications'),
);
captureState('event-applications-empty', (context) => openNewEvent(context, '/applications'));
captureState('event-applications-longest-text', (context) =>
  openPlannedEvent(context, 'organizer', '/applications', LONGEST_FIELDS),
);
captureState('event-applications-deleted-user', async ({ openApp }) => {
  const { organizer, applicant, event } = await createPlannedEvent();
  await callApi(applicant, 'DELETE /me');
  return openApp({ user: organizer, path: `events/${event.id}/applications` });
});

captureScreen('application-editor', async ({ openApp, t }) => {
  const { organizer, performer } = await createPlannedEvent();
  const event = await createEvent(organizer, { title: 'Rooftop jazz night' });
  const page = await openApp({ user: performer, path: `events/${event.id}` });
  await expect(findButton(page, t('applications.apply'))).not.toHaveAttribute('aria-busy', 'true');
  await pressButton(page, t('applications.apply'));
  return page;
});

captureScreen('activity-applications', async (context) => {
  const { organizer, owner } = await createPlannedEvent();
  await createApplication(organizer, await createEvent(owner, { title: 'Rooftop jazz night' }));
  return openApplicationList(context, organizer);
});
captureState('activity-applications-empty', async (context) =>
  openApplicationList(context, await createUser()),
);

captureQueryScreen('agenda', async ({ openApp }) => {
  const { organizer, owner } = await createPlannedEvent();
  await createProject(owner, organizer, { title: 'Family portraits', neededDate: EVENT_DATE });
  const page = await openApp({ user: organizer, path: 'agenda' });
  await page.getByRole('button', { name: /^(Go to|Перейти до) / }).click();
  return page;
});
captureState('agenda-today', async ({ openApp }) =>
  openApp({ user: await signInByApi('performer@example.com'), path: 'agenda' }),
);
captureState('agenda-empty', async ({ openApp }) =>
  openApp({ user: await createUser(), path: 'agenda' }),
);
