import { screen, userEvent } from '@testing-library/react-native';

import { renderConversation } from '../../../test-support/chatScreen';
import { VIEWER } from '../../../test-support/factories';
import { advanceTime } from '../../../test-support/fakeChatServer';
import { pressButton } from '../../../test-support/renderApp';

test('a reported message becomes a placeholder', async () => {
  await renderConversation({ messageCount: 1 }, { routes: { 'POST /reports': {} } });

  await userEvent.longPress(screen.getByText('Message 1'));
  await pressButton('Report');
  await pressButton('Spam');
  await pressButton('Report');

  expect(screen.getByTestId('message-row')).toHaveTextContent('TodayMessage hidden');
});

test('an own message cannot be reported', async () => {
  const { chat, conversation } = await renderConversation();
  await chat.deliverMessage(conversation, { senderId: VIEWER.id });

  await userEvent.longPress(screen.getByText('Message 1'));

  expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
});

test('blocking replaces the composer with Unblock', async () => {
  const { conversation, server } = await renderConversation();
  server.routes[`PUT /me/blocks/${conversation.participant.id}`] = () => {
    conversation.sendRestriction = 'blocked';
    return '';
  };

  await pressButton('More actions');
  await pressButton('Block');
  await pressButton('Block');

  expect(screen.getByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
});

test('unblocking restores the composer', async () => {
  const { conversation, server } = await renderConversation({ sendRestriction: 'blocked' });
  server.routes[`DELETE /me/blocks/${conversation.participant.id}`] = () => {
    conversation.sendRestriction = null;
    return '';
  };

  await pressButton('Unblock');

  expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('an unavailable participant is explained without the cause', async () => {
  await renderConversation({ sendRestriction: 'unavailable' });

  expect(screen.getByText('You cannot write to this user right now.')).toBeOnTheScreen();
});

test('a block by the participant replaces the composer at once', async () => {
  const { conversation, receiveSocketEvent } = await renderConversation();

  conversation.sendRestriction = 'unavailable';
  await receiveSocketEvent('conversation:changed', { conversationId: conversation.id });
  await advanceTime();

  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});
