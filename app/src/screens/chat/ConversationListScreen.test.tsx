import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getMessageTexts, quitApp, renderConversation } from '../../../test-support/chatScreen';
import { buildListingSummary, buildUser, VIEWER } from '../../../test-support/factories';
import { advanceTime, createFakeChatServer } from '../../../test-support/fakeChatServer';
import { buildErrorReply } from '../../../test-support/fakeServer';
import { pressButton, pressTabBarItem } from '../../../test-support/renderApp';

function getMessagesTab() {
  return screen.getByRole('tab', { name: /^Messages/ });
}

test('a row shows the participant, unread count, listing, last message and time', async () => {
  const chat = createFakeChatServer();
  chat.createConversation({ context: buildListingSummary(), messageCount: 2 });

  await chat.openList();

  expect(screen.getByRole('button', { name: /^Olena K\./ })).toHaveAccessibleName(
    /2 unread messages · Order · Photographer for a wedding · Message 2 · 11:00\sAM/,
  );
});

test('the preview of an own photo reads "You: Photo"', async () => {
  const chat = createFakeChatServer();
  chat.storeMessage(chat.createConversation(), {
    senderId: VIEWER.id,
    text: '',
    photoUrl: 'http://api.test/photo',
  });

  await chat.openList();

  expect(screen.getByText('You: Photo')).toBeOnTheScreen();
});

test('the time becomes "Yesterday" when the app resumes on the next day', async () => {
  const chat = createFakeChatServer();
  chat.createConversation({ messageCount: 1 });
  AppState.addEventListener.mockClear();
  await chat.openList();

  jest.setSystemTime(new Date('2027-05-11T18:00:00Z'));
  await act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  await advanceTime();

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('an empty list leads to Discover', async () => {
  await createFakeChatServer().openList();

  await pressButton('Browse listings');

  expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
});

test('a failed load offers Retry', async () => {
  await createFakeChatServer().openList({ routes: { 'GET /conversations': buildErrorReply(502) } });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a new conversation appears with its first message', async () => {
  const chat = createFakeChatServer();
  await chat.openList();

  await chat.deliverMessage(chat.createConversation(), { text: 'Hello' });

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('reading on another device clears the badge', async () => {
  const chat = createFakeChatServer();
  const conversation = chat.createConversation({ messageCount: 2 });
  await chat.openList();

  await act(() =>
    chat.socket.handlers['message:read']({ conversationId: conversation.id, sequence: 2 }),
  );
  await advanceTime();

  expect(getMessagesTab()).toHaveAccessibleName('Messages');
});

test('after reading 5 messages, receiving 1 and restarting, the badge is 1', async () => {
  const { chat, conversation } = await renderConversation({ messageCount: 5 });
  await pressButton('Back');
  await chat.deliverMessage(conversation);

  await quitApp();
  await chat.startApp();

  expect(getMessagesTab()).toHaveAccessibleName('Messages, 1');
});

describe('after reconnecting on Discover with 3 missed messages and a new conversation', () => {
  beforeEach(async () => {
    const { chat, conversation } = await renderConversation();
    await pressButton('Back');
    await act(() => chat.socket.loseConnection());
    chat.storeMessages(conversation, 3);
    chat.createConversation({
      participant: buildUser({ displayName: 'Danylo S.' }),
      messageCount: 1,
    });
    await act(() => chat.socket.connect());
    await advanceTime();
  });

  test('the badge is 4', () => {
    expect(getMessagesTab()).toHaveAccessibleName('Messages, 4');
  });

  test('the new conversation appears once', async () => {
    await pressTabBarItem(/^Messages/);

    expect(screen.getAllByText('Danylo S.')).toHaveLength(1);
  });

  test('each message appears once', async () => {
    await pressTabBarItem(/^Messages/);
    await pressButton(/^Olena K\./);

    expect(getMessageTexts()).toEqual(['Message 1', 'Message 2', 'Message 3']);
  });
});

describe('an unread message from a deleted user', () => {
  beforeEach(async () => {
    const chat = createFakeChatServer();
    chat.createConversation({
      participant: buildUser({ displayName: '', isDeleted: true }),
      sendRestriction: 'deleted',
      messageCount: 1,
    });
    await chat.openList();
    await pressButton(/^Deleted user/);
  });

  test('opens under "Deleted user"', () => {
    expect(screen.getByText('Deleted user')).toBeOnTheScreen();
    expect(getMessageTexts()).toEqual(['Message 1']);
  });

  test('cannot be answered', () => {
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  test('leaves the badge once it is read', async () => {
    await pressButton('Back');
    await advanceTime();

    expect(getMessagesTab()).toHaveAccessibleName('Messages');
  });
});
