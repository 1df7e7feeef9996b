import { generatedApi, type MessagePage, type MessageResponse } from './generated';

export const MESSAGE_PAGE_SIZE = 50;

/** The loaded messages of a conversation, in ascending order of `sequence` and without a gap. */
export interface MessageHistory {
  messages: MessageResponse[];
  /** A moderator may have removed messages up to this sequence since they were fetched. */
  lastStaleSequence?: number;
}

export function isMessageHistory(data: unknown): data is MessageHistory {
  return (
    typeof data === 'object' && data !== null && 'messages' in data && Array.isArray(data.messages)
  );
}

export function getFirstSequence(messages: MessageResponse[]): number {
  return messages[0]?.sequence ?? 1;
}

export function getLastSequence(messages: MessageResponse[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** Joins two ranges of consecutive messages. Returns null if there is a gap between them. */
function joinMessages(
  cachedMessages: MessageResponse[],
  newMessages: MessageResponse[],
): MessageResponse[] | null {
  const hasGap =
    getFirstSequence(newMessages) > getLastSequence(cachedMessages) + 1 ||
    getFirstSequence(cachedMessages) > getLastSequence(newMessages) + 1;
  if (hasGap) return null;

  const messagesBySequence = new Map(cachedMessages.map((message) => [message.sequence, message]));
  for (const message of newMessages) {
    // Only hiding changes a message. Keeping the cached object spares its row a render.
    if (message.isHidden || !messagesBySequence.has(message.sequence)) {
      messagesBySequence.set(message.sequence, message);
    }
  }
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns `history` with the consecutive `newMessages`, or null if there is a gap between them. */
export function extendHistory(
  { messages: cachedMessages, lastStaleSequence }: MessageHistory,
  newMessages: MessageResponse[],
): MessageHistory | null {
  const messages = joinMessages(cachedMessages, newMessages);
  if (!messages) return null;

  const isRefetch = newMessages.some(({ sequence }) => sequence === lastStaleSequence);
  return {
    messages,
    lastStaleSequence: isRefetch ? getFirstSequence(newMessages) - 1 : lastStaleSequence,
  };
}

export const messagesApi = generatedApi.injectEndpoints({
  endpoints: (builder) => ({
    // It provides no tag, because invalidation would evict the histories that are kept for offline use.
    messageHistory: builder.query<MessageHistory, string>({
      query: (conversationId) => ({
        url: `/conversations/${conversationId}/messages`,
        params: { limit: MESSAGE_PAGE_SIZE },
      }),
      transformResponse: ({ items }: MessagePage) => ({ messages: items }),
      merge(history, { messages: latestMessages }) {
        history.messages = joinMessages(history.messages, latestMessages) ?? latestMessages;
        history.lastStaleSequence = getFirstSequence(latestMessages) - 1;
      },
    }),
  }),
});

export const { useMessageHistoryQuery } = messagesApi;
