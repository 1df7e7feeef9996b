import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildOwnEvent, buildPlan } from '../../../../test-support/eventFactories';
import { buildOrder, buildProject } from '../../../../test-support/orderFactories';
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
} from '../../../../test-support/renderApp';

const EVENT = buildOwnEvent({
  startsAt: Date.parse('2027-06-19T14:00'),
  endsAt: Date.parse('2027-06-19T22:00'),
});
const UPDATE_ROUTE = `PATCH /events/${EVENT.id}`;
const PLAN_WITH_PROJECT = buildPlan({
  event: EVENT,
  orders: [{ order: buildOrder({ status: 'in_progress' }), project: buildProject() }],
});

const dateTimePicker = {
  presentation: 'dialog',
  Picker: ({ onChange }) => (
    <TextInput aria-label="Picker" onChangeText={(text) => onChange(Date.parse(text))} />
  ),
};

async function pickInstant(buttonName, localDateTime) {
  await pressButton(buttonName);
  await fillField('Picker', localDateTime);
}

async function renderNewEvent() {
  const app = await renderApp({
    screenName: 'NewEvent',
    routes: { 'POST /events': EVENT },
    services: { dateTimePicker },
  });
  await fillField('Event name', 'Jazz night');
  return app;
}

function renderSavedEvent(plan) {
  return renderApp({
    screenName: 'EditEvent',
    params: { eventId: EVENT.id },
    routes: {
      [`GET /events/${EVENT.id}`]: plan.event,
      [`GET /events/${EVENT.id}/plan`]: plan,
      [UPDATE_ROUTE]: plan.event,
    },
    services: { dateTimePicker },
  });
}

test('an event across a clock change is sent with the times that were picked', async () => {
  const { server } = await renderNewEvent();
  await pickInstant(/Start date/, '2027-11-06T12:00');
  await pickInstant(/Start time/, '2027-05-10T22:30:45');
  await pickInstant(/End time/, '2027-05-10T04:00');

  await pressButton('Publish');

  expect(server.getRequests('POST /events')[0].body).toMatchObject({
    startsAt: Date.parse('2027-11-06T22:30-07:00'),
    endsAt: Date.parse('2027-11-07T04:00-08:00'),
  });
});

test('an opportunity is sent with its roles', async () => {
  const { server } = await renderNewEvent();
  await pickInstant(/Start date/, '2027-06-19T12:00');
  await pressElement('switch', 'Looking for people');
  await fillField('Roles', 'DJ, Host');

  await pressButton('Publish');

  expect(server.getRequests('POST /events')[0].body).toMatchObject({
    isOpportunity: true,
    rolesWanted: ['DJ', 'Host'],
  });
});

test('a missing start and end get inline errors', async () => {
  await renderNewEvent();

  await pressButton('Publish');

  expect(screen.getAllByText('Choose a date and time.')).toHaveLength(2);
});

test('a start in the past gets an inline error', async () => {
  await renderNewEvent();
  await pickInstant(/Start date/, '2027-05-10T12:00');
  await pickInstant(/Start time/, '2027-05-10T10:59');

  await pressButton('Publish');

  expect(screen.getByText('This time has already passed.')).toBeOnTheScreen();
});

test('an end before the start gets an inline error', async () => {
  await renderSavedEvent(PLAN_WITH_PROJECT);
  await pickInstant(/End time/, '2027-06-19T13:00');

  await pressButton('Save');

  expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
});

test('moving the start moves the end with it', async () => {
  await renderSavedEvent(PLAN_WITH_PROJECT);

  await pickInstant(/Start date/, '2027-06-26T12:00');

  expect(screen.getByRole('button', { name: 'End date: June 26, 2027' })).toBeOnTheScreen();
});

test('a move shows the affected project before anything is saved', async () => {
  const { server } = await renderSavedEvent(PLAN_WITH_PROJECT);
  await pickInstant(/Start date/, '2027-06-26T12:00');

  await pressButton('Save');

  expect(screen.getByText('Photographer for a wedding')).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('confirming a move saves it', async () => {
  const { server } = await renderSavedEvent(PLAN_WITH_PROJECT);
  await fillField('Venue', 'Trukhaniv Island');
  await pressButton('Save');

  await pressButton('Save and notify');

  expect(server.getRequests(UPDATE_ROUTE)[0].body.venue).toBe('Trukhaniv Island');
});

test('a move that affects nobody is saved without a question', async () => {
  await renderSavedEvent(buildPlan({ event: EVENT }));
  await fillField('Venue', 'Trukhaniv Island');

  await pressButton('Save');

  expect(screen.getByText('Changes saved')).toBeOnTheScreen();
});

test('an event that has started can be renamed', async () => {
  await renderSavedEvent({
    ...PLAN_WITH_PROJECT,
    event: { ...EVENT, startsAt: Date.UTC(2027, 4, 9) },
  });
  await fillField('Event name', 'Jazz night');

  await pressButton('Save');

  expect(screen.getByText('Changes saved')).toBeOnTheScreen();
});
