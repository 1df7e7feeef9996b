import { buildPage } from '../../test-support/factories';
import { createTestDevice, flushStorage } from '../../test-support/testDevice';
import { isMessageHistory, messagesApi } from '../api/messages';
import { loadStore } from './store';

const { messageHistory } = messagesApi.endpoints;

function buildMessages(firstSequence, lastSequence) {
  return Array.from({ length: lastSequence - firstSequence + 1 }, (_, index) => ({
    sequence: firstSequence + index,
    text: 'Hello',
  }));
}

async function fetchLatestPage({ server, store }, messages) {
  server.routes['GET /conversations/1/messages'] = buildPage(messages);
  await store.dispatch(messageHistory.initiate('1', { forceRefetch: true }));
}

function selectMessages(store) {
  return messageHistory.select('1')(store.getState()).data.messages;
}

test('the latest page extends a cached history that it overlaps', async () => {
  const device = await createTestDevice();
  await fetchLatestPage(device, buildMessages(1, 3));

  await fetchLatestPage(device, buildMessages(3, 5));

  expect(selectMessages(device.store)).toEqual(buildMessages(1, 5));
});

test('the latest page replaces a cached history if there is a gap between them', async () => {
  const device = await createTestDevice();
  await fetchLatestPage(device, buildMessages(1, 3));

  await fetchLatestPage(device, buildMessages(5, 7));

  expect(selectMessages(device.store)).toEqual(buildMessages(5, 7));
});

test('a message that a moderator removed loses its cached text', async () => {
  const device = await createTestDevice();
  const hiddenMessage = { sequence: 1, text: '', isHidden: true };
  await fetchLatestPage(device, buildMessages(1, 1));

  await fetchLatestPage(device, [hiddenMessage]);

  expect(selectMessages(device.store)).toEqual([hiddenMessage]);
});

test('a restart restores the last 100 messages', async () => {
  const device = await createTestDevice();
  await fetchLatestPage(device, buildMessages(1, 500));
  await flushStorage();

  const restartedStore = await loadStore(device.services);

  expect(selectMessages(restartedStore)).toEqual(buildMessages(401, 500));
});

test('the `messages` notification preference is not a message history', () => {
  expect(isMessageHistory({ messages: true, offers: true })).toBe(false);
});
