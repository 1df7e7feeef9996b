import { act, screen, userEvent } from '@testing-library/react-native';

import { renderConversation } from '../../../test-support/chatScreen';
import { createFakeChatServer } from '../../../test-support/fakeChatServer';
import { pressButton } from '../../../test-support/renderApp';
import { messagesApi } from '../../api/messages';
import { Avatar } from '../../components/users/Avatar';
import { MessageBubble } from './MessageBubble';

// A row renders each of these once, so their calls count the renders of the rows.
jest.mock('./MessageBubble', () => ({
  MessageBubble: jest.fn(jest.requireActual('./MessageBubble').MessageBubble),
}));
jest.mock('../../components/users/Avatar', () => ({ Avatar: jest.fn(() => null) }));

test('a new message renders no other message row', async () => {
  const { chat, conversation } = await renderConversation({ messageCount: 5 });
  MessageBubble.mockClear();

  await chat.deliverMessage(conversation);

  expect(MessageBubble.mock.calls.map(([{ message }]) => message.text)).toEqual(['Message 6']);
});

test('a keystroke renders no message row', async () => {
  await renderConversation({ messageCount: 5 });
  MessageBubble.mockClear();

  await userEvent.type(screen.getByLabelText('Message'), 'Hello');

  expect(MessageBubble).not.toHaveBeenCalled();
});

test('a new message that reorders the list renders no other conversation row', async () => {
  const chat = createFakeChatServer();
  chat.createConversation({ messageCount: 1 });
  const lastConversation = chat.createConversation({ messageCount: 1 });
  await chat.openList();
  Avatar.mockClear();

  await chat.deliverMessage(lastConversation);

  expect(Avatar.mock.calls.map(([{ user }]) => user)).toEqual([lastConversation.participant]);
});

test('a conversation with 10,000 loaded messages mounts fewer than 40 rows', async () => {
  const chat = createFakeChatServer();
  const { id, messages } = chat.createConversation({ messageCount: 10_000 });
  const { store } = await chat.openList();
  await act(() =>
    store.dispatch(messagesApi.util.upsertQueryData('messageHistory', id, { messages })),
  );

  await pressButton(/^Olena K\./);

  expect(screen.getByText('Message 10000')).toBeOnTheScreen();
  expect(screen.getAllByTestId('message-row').length).toBeLessThan(40);
});
