import { useEffect } from 'react';

import { getErrorCode } from '../../api/errors';
import type { ConversationResponse } from '../../api/generated';
import {
  getLastSequence,
  type MessageHistory,
  messagesApi,
  useMessageHistoryQuery,
} from '../../api/messages';
import type { QueryResult } from '../../components/feedback/QueryState';
import { useAppDispatch } from '../../store/hooks';
import { fetchMessagePage } from '../../store/messageSync';

/**
 * Loads the latest messages, then fetches the missed ones whenever `conversation` is ahead of them.
 * That covers a reconnection, the foreground and a sequence gap, which all refetch `conversation`.
 * A new `fetchedAt` of the conversation repeats a failed request.
 */
export function useMessageHistory(
  { id: conversationId, lastSequence, lastMessage }: ConversationResponse,
  fetchedAt: number | undefined,
): QueryResult<MessageHistory> {
  const dispatch = useAppDispatch();
  const history = messagesApi.endpoints.messageHistory.useQueryState(conversationId).currentData;
  const query = useMessageHistoryQuery(conversationId, {
    refetchOnFocus: !history,
    refetchOnReconnect: !history,
  });
  const loadedSequence = history && !query.isFetching ? getLastSequence(history.messages) : null;
  const after = loadedSequence !== null && loadedSequence < lastSequence ? loadedSequence : null;

  useEffect(() => {
    if (after !== null) void dispatch(fetchMessagePage({ conversationId, after }));
  }, [after, conversationId, dispatch, fetchedAt]);

  if (!history && lastMessage && getErrorCode(query.error) === 'offline') {
    return { ...query, currentData: { messages: [lastMessage] } };
  }
  return query;
}
