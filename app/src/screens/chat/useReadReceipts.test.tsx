import { act, screen } from '@testing-library/react-native';

import { renderConversation, sendText } from '../../../test-support/chatScreen';
import { advanceTime } from '../../../test-support/fakeChatServer';
import { baseApi } from '../../api/baseApi';

test('an own message is marked as read once the participant reads it', async () => {
  const { conversation, receiveSocketEvent } = await renderConversation();
  await sendText('Hello');

  conversation.participantReadSequence = 1;
  await receiveSocketEvent('message:read', {
    conversationId: conversation.id,
    userId: conversation.participant.id,
    sequence: 1,
  });
  await advanceTime();

  expect(screen.getByRole('article')).toHaveAccessibleName(/Read$/);
});

test('a message that arrives in the open conversation is read', async () => {
  const { chat, conversation } = await renderConversation();

  await chat.deliverMessage(conversation);

  expect(conversation.readSequence).toBe(1);
});

test('a message that arrives in the background stays unread', async () => {
  const { chat, conversation, store } = await renderConversation();
  await act(() => store.dispatch(baseApi.internalActions.onFocusLost()));

  await chat.deliverMessage(conversation);

  expect(conversation.readSequence).toBe(0);
});
