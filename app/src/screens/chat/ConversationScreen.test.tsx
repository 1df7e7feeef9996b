import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import {
  getMessageTexts,
  quitApp,
  renderConversation,
  sendText,
} from '../../../test-support/chatScreen';
import { buildListingSummary, VIEWER } from '../../../test-support/factories';
import { advanceTime, createFakeChatServer } from '../../../test-support/fakeChatServer';
import {
  fillField,
  pressButton,
  pressElement,
  pressTabBarItem,
} from '../../../test-support/renderApp';
import { baseApi } from '../../api/baseApi';

jest.mock('expo-clipboard');
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const DAY_MILLISECONDS = 86_400_000;
const SCROLL_TO_TOP_EVENT = {
  nativeEvent: {
    contentOffset: { x: 0, y: 0 },
    contentSize: { width: 400, height: 5000 },
    layoutMeasurement: { width: 400, height: 900 },
  },
};
const { onFocus, onFocusLost } = baseApi.internalActions;

describe('content', () => {
  test('links to the listing that it is about', async () => {
    await renderConversation({ context: buildListingSummary() });

    expect(screen.getByRole('button', { name: /Photographer for a wedding/ })).toBeOnTheScreen();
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

    await fireEvent.scroll(screen.getByTestId('message-list'), SCROLL_TO_TOP_EVENT);
    await advanceTime();

    expect(getMessageTexts()).toContain('Message 2');
  });

  test('scrolling up offers the way back to the latest message', async () => {
    await renderConversation({ messageCount: 50 });

    await fireEvent.scroll(screen.getByTestId('message-list'), SCROLL_TO_TOP_EVENT);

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
});

describe('read receipts', () => {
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
    await act(() => store.dispatch(onFocusLost()));

    await chat.deliverMessage(conversation);

    expect(conversation.readSequence).toBe(0);
  });
});

describe('typing', () => {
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
});

describe('composer', () => {
  test('the input and its button are in the view that avoids the keyboard', async () => {
    await renderConversation();

    const view = within(screen.getByTestId('keyboard-avoiding-view'));

    expect(view.getByLabelText('Message')).toBeOnTheScreen();
    expect(view.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('the draft survives a restart', async () => {
    const { chat, conversation } = await renderConversation();
    await fillField('Message', 'Half a thought');

    await quitApp();
    await chat.openConversation(conversation);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('blank text is not sent', async () => {
    await renderConversation();

    await sendText(' \n ');

    expect(getMessageTexts()).toEqual([]);
  });

  test('text over the limit stays in the input with an error', async () => {
    await renderConversation();

    await sendText('я'.repeat(2001));

    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('я'.repeat(2001));
  });

  test('an emoji counts as one character', async () => {
    const { conversation } = await renderConversation();

    await sendText('🎉'.repeat(2000));

    expect(conversation.messages).toHaveLength(1);
  });
});

describe('offline', () => {
  test('sending shows the toast and keeps the text', async () => {
    const { setOnline } = await renderConversation();
    await setOnline(false);

    await sendText('Hello');

    expect(screen.getByText('You are offline. Connect to do this.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  test('a closed conversation stays readable after returning to the foreground', async () => {
    const { setOnline, store } = await renderConversation({ messageCount: 2 });
    await pressButton('Back');
    await setOnline(false);
    await act(() => store.dispatch(onFocus()));

    await pressTabBarItem('Messages');
    await pressButton(/^Olena K\./);

    expect(getMessageTexts()).toEqual(['Message 1', 'Message 2']);
  });

  describe('a conversation that was never opened', () => {
    async function openUncachedConversation() {
      const chat = createFakeChatServer();
      chat.createConversation({ messageCount: 2 });
      const app = await chat.openList();
      await app.setOnline(false);
      await pressButton(/^Olena K\./);
      return app;
    }

    test('shows its last message', async () => {
      await openUncachedConversation();

      expect(getMessageTexts()).toEqual(['Message 2']);
    });

    test('loads once the device is online', async () => {
      const { setOnline } = await openUncachedConversation();

      await setOnline(true);
      await advanceTime();

      expect(getMessageTexts()).toEqual(['Message 1', 'Message 2']);
    });
  });
});

describe('safety', () => {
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
});
