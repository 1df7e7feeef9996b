import { AccessibilityInfo } from 'react-native';

import { renderConversation, sendText } from '../../../test-support/chatScreen';
import { VIEWER } from '../../../test-support/factories';
import { advanceTime } from '../../../test-support/fakeChatServer';

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test('an incoming message is announced with its sender', async () => {
  const { chat, conversation } = await renderConversation();

  await chat.deliverMessage(conversation, { text: 'Hello' });

  expect(getAnnouncements()).toEqual(['Olena K.: Hello']);
});

test('an own message is not announced', async () => {
  const { chat, conversation } = await renderConversation();

  await chat.deliverMessage(conversation, { senderId: VIEWER.id });

  expect(getAnnouncements()).toEqual([]);
});

test('a send without an acknowledgement is announced', async () => {
  const { chat } = await renderConversation();
  chat.socket.handlers['message:send'] = () => undefined;

  await sendText('Hello');
  await advanceTime(5000);

  expect(getAnnouncements()).toEqual(['Not sent']);
});
