import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { getMessageTexts, renderConversation, scrollToTop } from '../../../test-support/chatScreen';
import { buildListingSummary } from '../../../test-support/factories';
import { advanceTime, createFakeChatServer } from '../../../test-support/fakeChatServer';
import { pressButton, pressElement } from '../../../test-support/renderApp';

jest.mock('expo-clipboard');
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const DAY_MILLISECONDS = 86_400_000;

test('links to the listing that it is about', async () => {
  await renderConversation({ context: buildListingSummary() });

  expect(screen.getByRole('button', { name: /Photographer for a wedding/ })).toBeOnTheScreen();
});

test('keeps the messages and drops the link once its listing is reported', async () => {
  const context = buildListingSummary();
  const { conversation, receiveSocketEvent } = await renderConversation({
    context,
    contextType: context.listingType,
    contextId: context.id,
    messageCount: 1,
  });

  conversation.context = null;
  await receiveSocketEvent('conversation:changed', { conversationId: conversation.id });
  await advanceTime();

  expect(screen.queryByText(context.title)).not.toBeOnTheScreen();
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('invites the first message', async () => {
  await renderConversation();

  expect(screen.getByText('Start the conversation')).toBeOnTheScreen();
});

test('an unknown conversation is unavailable', async () => {
  await createFakeChatServer().openConversation({ id: 'unknown' });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test.each([
  [0, 'Today'],
  [1, 'Yesterday'],
  [2, 'May 8, 2027'],
])('two messages from %i days ago share the separator "%s"', async (dayCount, expectedLabel) => {
  const chat = createFakeChatServer();
  const conversation = chat.createConversation();
  const sentAt = Date.now() - dayCount * DAY_MILLISECONDS;
  chat.storeMessage(conversation, { sentAt });
  chat.storeMessage(conversation, { sentAt });

  await chat.openConversation(conversation);

  expect(screen.getAllByRole('heading', { name: expectedLabel })).toHaveLength(1);
});

test('scrolling to the top loads older messages', async () => {
  await renderConversation({ messageCount: 52 });

  await scrollToTop();

  expect(getMessageTexts()).toContain('Message 2');
});

test('scrolling up offers the way back to the latest message', async () => {
  await renderConversation({ messageCount: 50 });

  await scrollToTop();

  expect(screen.getByRole('button', { name: 'Go to the latest message' })).toBeOnTheScreen();
});

test('pressing a link opens it', async () => {
  const { chat, conversation } = await renderConversation();
  await chat.deliverMessage(conversation, { text: 'See example.com/album' });

  await pressElement('link', 'example.com/album');

  expect(openURL).toHaveBeenCalledWith('https://example.com/album');
});

test('the menu opens a link of the message', async () => {
  const { chat, conversation } = await renderConversation();
  await chat.deliverMessage(conversation, { text: 'See example.com/prices' });
  await userEvent.longPress(screen.getByRole('article'));

  await pressButton('https://example.com/prices');

  expect(openURL).toHaveBeenCalledWith('https://example.com/prices');
});

test('a long press offers to copy the text', async () => {
  await renderConversation({ messageCount: 1 });

  await userEvent.longPress(screen.getByText('Message 1'));
  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});
