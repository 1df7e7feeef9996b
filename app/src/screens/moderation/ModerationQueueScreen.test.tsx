import { screen } from '@testing-library/react-native';

import { buildPage, buildUser, VIEWER } from '../../../test-support/factories';
import { buildErrorReply } from '../../../test-support/fakeServer';
import { fillField, pressButton, pressElement, renderApp } from '../../../test-support/renderApp';

const REPORT = {
  id: 'report',
  targetType: 'equipment',
  targetId: 'equipment',
  reason: 'Scam or fraud',
  reporter: buildUser(),
  author: buildUser(),
  isAuthorSuspended: false,
  snapshotAuthorName: 'Best Rent',
  snapshotTitle: 'Camera, prepayment only',
  snapshotText: 'Send the deposit to my card.',
  snapshotPhotoUrls: [],
  decision: null,
  decidedAt: null,
  moderator: null,
  suspensionReason: null,
  suspensionLiftedAt: null,
  createdAt: Date.UTC(2027, 4, 9),
};

function renderQueue(routes = {}) {
  return renderApp({
    screenName: 'ModerationQueue',
    account: { ...VIEWER, isModerator: true },
    routes: { 'GET /moderation/reports': buildPage([REPORT]), ...routes },
  });
}

test('a report shows its snapshot', async () => {
  await renderQueue();

  expect(await screen.findByText('Send the deposit to my card.')).toBeOnTheScreen();
});

test.each([
  ['equipment', 'Kyiv'],
  ['message', 'Київ'],
])('in a snapshot of type %s the paragraph Київ reads %s', async (targetType, expectedText) => {
  const report = { ...REPORT, targetType, snapshotText: 'Prepayment only.\n\nКиїв' };
  await renderQueue({ 'GET /moderation/reports': buildPage([report]) });

  expect(await screen.findByText(`Prepayment only. ${expectedText}`)).toBeOnTheScreen();
});

test('a press on the author of an open report loads their profile', async () => {
  const { server } = await renderQueue();

  await pressButton(/Best Rent/);

  expect(server.getRequests(`GET /users/${REPORT.author.id}`)).toHaveLength(1);
});

test('the details of a report show apart from its reason', async () => {
  const report = { ...REPORT, reason: 'Scam or fraud\nAsks for a fee.' };
  await renderQueue({ 'GET /moderation/reports': buildPage([report]) });

  expect(await screen.findByText('Asks for a fee.')).toBeOnTheScreen();
});

test('a dismissed report leaves the queue', async () => {
  const { server } = await renderQueue({ 'POST /moderation/reports/report/dismiss': REPORT });
  server.routes['GET /moderation/reports'] = buildPage();

  await pressButton('Dismiss');

  expect(await screen.findByText('The queue is clear')).toBeOnTheScreen();
});

test('a report that another moderator has decided shows the refusal', async () => {
  const message = 'This report has already been reviewed.';
  await renderQueue({
    'POST /moderation/reports/report/dismiss': buildErrorReply(409, {
      code: 'invalid_status',
      message,
    }),
  });

  await pressButton('Dismiss');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('content is removed after a confirmation', async () => {
  const { server } = await renderQueue();

  await pressButton('Remove content');
  await pressButton('Remove content');

  expect(server.getRequests('POST /moderation/reports/report/remove-content')).toHaveLength(1);
});

test('a suspension sends the reason', async () => {
  const { server } = await renderQueue();

  await pressButton('Suspend user');
  await fillField('Reason', 'Fraudulent listings');
  await pressButton('Suspend user');

  expect(server.getRequests('POST /moderation/reports/report/suspend-user')[0].body).toEqual({
    reason: 'Fraudulent listings',
  });
});

test('a deleted author cannot be suspended', async () => {
  await renderQueue({
    'GET /moderation/reports': buildPage([{ ...REPORT, author: buildUser({ isDeleted: true }) }]),
  });

  await screen.findByText('Best Rent · Deleted user');

  expect(screen.queryByRole('button', { name: 'Suspend user' })).not.toBeOnTheScreen();
});

describe('an open report with a suspended author', () => {
  const routes = { 'GET /moderation/reports': buildPage([{ ...REPORT, isAuthorSuspended: true }]) };

  test('shows the suspension', async () => {
    await renderQueue(routes);

    expect(await screen.findByText('Author suspended')).toBeOnTheScreen();
  });

  test('does not offer another suspension', async () => {
    await renderQueue(routes);

    await screen.findByText('Best Rent');

    expect(screen.queryByRole('button', { name: 'Suspend user' })).not.toBeOnTheScreen();
  });

  test('does not link to the profile', async () => {
    await renderQueue(routes);

    await screen.findByText('Best Rent');

    expect(screen.queryByRole('button', { name: /Best Rent/ })).not.toBeOnTheScreen();
  });
});

test('a decided report shows its decision', async () => {
  const reportsByStatus = { open: [], decided: [{ ...REPORT, decision: 'content_removed' }] };
  await renderQueue({
    'GET /moderation/reports': ({ params }) => buildPage(reportsByStatus[params.status]),
  });

  await pressElement('tab', 'Decided');

  expect(await screen.findByText('Content removed')).toBeOnTheScreen();
});

test('a suspension is lifted after a confirmation', async () => {
  const user = buildUser({ suspendedAt: Date.now(), suspensionReason: 'Spam' });
  const { server } = await renderQueue({ 'GET /moderation/suspensions': buildPage([user]) });
  await pressElement('tab', 'Suspended');

  await pressButton('Lift suspension');
  await pressButton('Lift suspension');

  expect(server.getRequests(`DELETE /moderation/suspensions/${user.id}`)).toHaveLength(1);
});

test('a user who is not a moderator is refused', async () => {
  await renderApp({ screenName: 'ModerationQueue' });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});
