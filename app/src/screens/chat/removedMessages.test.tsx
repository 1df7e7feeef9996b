import { act, screen } from '@testing-library/react-native';

import { renderConversation, scrollToTop } from '../../../test-support/chatScreen';
import { advanceTime, createFakeChatServer } from '../../../test-support/fakeChatServer';
import { pressButton } from '../../../test-support/renderApp';
import { messagesApi } from '../../api/messages';

/** Opens 60 cached messages. The second, which is not on the latest page, has been removed. */
async function openOutdatedHistory() {
  const chat = createFakeChatServer();
  const conversation = chat.createConversation({ messageCount: 60 });
  const { server, store } = await chat.openList();
  const history = { messages: [...conversation.messages] };
  await act(() =>
    store.dispatch(messagesApi.util.upsertQueryData('messageHistory', conversation.id, history)),
  );
  chat.removeMessage(conversation, 2);
  await pressButton(/^Olena K\./);
  await advanceTime();
  return { conversation, server };
}

test('a message that is removed in the open conversation becomes a placeholder', async () => {
  const { chat, conversation, receiveSocketEvent } = await renderConversation({ messageCount: 2 });

  await receiveSocketEvent('message:removed', chat.removeMessage(conversation, 1));

  expect(screen.getByText('Message hidden')).toBeOnTheScreen();
});

test('a removal that the socket missed shows after it reconnects', async () => {
  const { chat, conversation } = await renderConversation({ messageCount: 2 });
  chat.removeMessage(conversation, 1);

  await chat.reconnectSocket();

  expect(screen.getByText('Message hidden')).toBeOnTheScreen();
});

test('a missed removal of an older message shows once it scrolls into view', async () => {
  await openOutdatedHistory();

  await scrollToTop();

  expect(await screen.findByText('Message hidden')).toBeOnTheScreen();
});

test('cached messages that are out of view are not refetched', async () => {
  const { conversation, server } = await openOutdatedHistory();

  expect(server.getRequests(`GET /conversations/${conversation.id}/messages`)).toHaveLength(1);
});
