import { createAction, type ListenerEffectAPI, type Dispatch } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { sendRequest } from '../api/client';
import type { ListMessagesApiArg, MessagePage, MessageResponse } from '../api/generated';
import { extendHistory, getLastSequence, MESSAGE_PAGE_SIZE, messagesApi } from '../api/messages';
import type { AppThunk, RootState } from './rootReducer';
import { messagesReceived } from './unsentMessages';

const REFETCH_DELAY_MILLISECONDS = 300;

/** The conversation list, the conversation details and the unread count are outdated. */
export const conversationsChanged = createAction('chat/conversationsChanged');

/** The listener of `conversationsChanged`. A burst of changes shares one refetch. */
export async function refetchConversations(
  _action: unknown,
  listener: ListenerEffectAPI<RootState, Dispatch>,
): Promise<void> {
  listener.unsubscribe();
  await listener.delay(REFETCH_DELAY_MILLISECONDS);
  listener.subscribe();
  listener.dispatch(baseApi.util.invalidateTags(['Conversation']));
}

/** Leaves out `messages` if they follow a gap; the open conversation then fetches the whole range. */
function addToHistory(conversationId: string, messages: MessageResponse[]): AppThunk {
  return async (dispatch, getState) => {
    const history = messagesApi.endpoints.messageHistory.select(conversationId)(getState()).data;
    // Joining outside the recipe avoids an Immer draft for each cached message.
    const extendedHistory = history && extendHistory(history, messages);
    if (extendedHistory) {
      dispatch(
        messagesApi.util.updateQueryData('messageHistory', conversationId, () => extendedHistory),
      );
    }
    dispatch(messagesReceived({ messages }));
  };
}

export function receiveMessage(message: MessageResponse): AppThunk {
  return async (dispatch) => {
    dispatch(conversationsChanged());
    await dispatch(addToHistory(message.conversationId, [message]));
  };
}

export function hideMessage(message: MessageResponse): AppThunk {
  return addToHistory(message.conversationId, [
    { ...message, isHidden: true, text: '', photoUrl: null },
  ]);
}

export function markHistoryStale(conversationId: string) {
  return messagesApi.util.updateQueryData('messageHistory', conversationId, (history) => {
    history.lastStaleSequence = getLastSequence(history.messages);
  });
}

/** Extends the cached history by the page that is `before` or `after` a sequence. */
export function fetchMessagePage({ conversationId, ...range }: ListMessagesApiArg): AppThunk {
  return async (dispatch, getState, services) => {
    const { data: page } = await sendRequest<MessagePage>(
      {
        url: `/conversations/${conversationId}/messages`,
        params: { ...range, limit: MESSAGE_PAGE_SIZE },
      },
      { services, getState, dispatch },
    );
    if (page) await dispatch(addToHistory(conversationId, page.items));
  };
}
