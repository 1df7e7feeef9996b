import { randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';

import { buildPage, buildUser, VIEWER } from './factories';
import { createFakeSocket } from './fakeSocket';
import { renderApp } from './renderApp';

/** Waits longer than the delay with which the app refetches conversations. */
export function advanceTime(milliseconds = 600) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

function buildConversationResponse({ messages, ...conversation }) {
  const unreadMessages = messages.filter(
    ({ senderId, sequence }) => senderId !== VIEWER.id && sequence > conversation.readSequence,
  );
  return {
    ...conversation,
    lastMessage: messages.at(-1) ?? null,
    lastMessageAt: messages.at(-1)?.sentAt ?? 0,
    lastSequence: messages.length,
    unreadCount: unreadMessages.length,
  };
}

function listMessages({ messages }, { after, before = messages.length + 1, limit }) {
  return buildPage(
    after === undefined
      ? messages.slice(0, before - 1).slice(-limit)
      : messages.slice(after, after + limit),
  );
}

/** The chat routes and socket events of the server, over conversations of VIEWER in memory. */
export function createFakeChatServer() {
  const conversations = new Map();
  const listConversations = () =>
    [...conversations.values()]
      .map(buildConversationResponse)
      .filter(({ lastMessage }) => lastMessage)
      .sort((first, second) => second.lastMessageAt - first.lastMessageAt);

  let routes = {
    'GET /conversations': () => buildPage(listConversations()),
    'GET /me/unread-message-count': () => ({
      unreadCount: listConversations().reduce((sum, { unreadCount }) => sum + unreadCount, 0),
    }),
  };

  const socket = createFakeSocket({
    'message:send'({ conversationId, ...fields }) {
      const conversation = conversations.get(conversationId);
      const storedMessage = conversation.messages.find(
        ({ clientMessageId }) => clientMessageId === fields.clientMessageId,
      );
      return {
        message: storedMessage ?? storeMessage(conversation, { ...fields, senderId: VIEWER.id }),
      };
    },
    'message:read'({ conversationId, sequence }) {
      conversations.get(conversationId).readSequence = sequence;
      socket.receiveEvent('message:read', { conversationId, sequence, userId: VIEWER.id });
    },
  });

  function createConversation({ messageCount = 0, ...fields } = {}) {
    const conversation = {
      id: randomUUID(),
      participant: buildUser(),
      context: null,
      readSequence: 0,
      participantReadSequence: 0,
      sendRestriction: null,
      messages: [],
      ...fields,
    };
    conversations.set(conversation.id, conversation);
    routes[`GET /conversations/${conversation.id}`] = () => buildConversationResponse(conversation);
    routes[`GET /conversations/${conversation.id}/messages`] = ({ params }) =>
      listMessages(conversation, params);
    storeMessages(conversation, messageCount);
    return conversation;
  }

  /** Stores a message, by default from the other participant, without emitting `message:new`. */
  function storeMessage(conversation, fields = {}) {
    const sequence = conversation.messages.length + 1;
    const message = {
      id: randomUUID(),
      conversationId: conversation.id,
      sequence,
      senderId: conversation.participant.id,
      clientMessageId: null,
      text: `Message ${sequence}`,
      photoUrl: null,
      isHidden: false,
      sentAt: Date.now(),
      ...fields,
    };
    conversation.messages.push(message);
    return message;
  }

  function storeMessages(conversation, messageCount) {
    return Array.from({ length: messageCount }, () => storeMessage(conversation));
  }

  /** Removes a message as a moderator does, without emitting `message:removed`. */
  function removeMessage({ messages }, sequence) {
    messages[sequence - 1] = { ...messages[sequence - 1], text: '', isHidden: true };
    return messages[sequence - 1];
  }

  async function deliverMessage(conversation, fields = {}) {
    await act(() => socket.receiveEvent('message:new', storeMessage(conversation, fields)));
    await advanceTime();
  }

  async function reconnectSocket() {
    await act(() => socket.loseConnection());
    await act(() => socket.connect());
    await advanceTime();
  }

  async function startApp(options = {}) {
    const app = await renderApp({
      ...options,
      routes: { ...routes, ...options.routes },
      services: { socket, ...options.services },
    });
    // A conversation that is created later adds its routes to the running server.
    routes = app.server.routes;
    await advanceTime();
    return app;
  }

  return {
    socket,
    createConversation,
    storeMessage,
    storeMessages,
    removeMessage,
    deliverMessage,
    reconnectSocket,
    startApp,
    openList: (options = {}) =>
      startApp({ screenName: 'Home', params: { screen: 'Messages' }, ...options }),
    openConversation: ({ id }, options = {}) =>
      startApp({ screenName: 'Conversation', params: { conversationId: id }, ...options }),
  };
}
