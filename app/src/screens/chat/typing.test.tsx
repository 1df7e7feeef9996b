import { screen, userEvent } from '@testing-library/react-native';

import { renderConversation } from '../../../test-support/chatScreen';
import { advanceTime } from '../../../test-support/fakeChatServer';

async function renderTypingParticipant() {
  const app = await renderConversation();
  await app.receiveSocketEvent('conversation:typing', { conversationId: app.conversation.id });
  return app;
}

test('shows while the participant types', async () => {
  await renderTypingParticipant();

  expect(screen.getByText('typing…')).toBeOnTheScreen();
});

test('ends after 5 seconds without an event', async () => {
  await renderTypingParticipant();

  await advanceTime(5000);

  expect(screen.queryByText('typing…')).toBeNull();
});

test('ends when the message arrives', async () => {
  const { chat, conversation } = await renderTypingParticipant();

  await chat.deliverMessage(conversation);

  expect(screen.queryByText('typing…')).toBeNull();
});

test('several keystrokes emit one event', async () => {
  const { chat } = await renderConversation();

  await userEvent.type(screen.getByLabelText('Message'), 'Hello');

  expect(chat.socket.getEmittedPayloads('conversation:typing')).toHaveLength(1);
});
