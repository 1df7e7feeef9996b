import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import type { MessageResponse } from '../api/generated';
import { messagesApi } from '../api/messages';
import { userDataErased } from './actions';
import { persistSlice } from './persistence';

export interface OutgoingMessage {
  /** The same in every attempt, so that the server stores the message once. */
  clientMessageId: string;
  conversationId: string;
  text: string;
  /** The local file of a photo message. */
  photoUri?: string;
  createdAt: number;
}

export interface UnsentMessage extends OutgoingMessage {
  status: 'sending' | 'failed';
}

export const messagesReceived = createAction<{ messages: MessageResponse[] }>(
  'chat/messagesReceived',
);

const initialState: { messages: UnsentMessage[] } = { messages: [] };

const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState,
  reducers: {
    sendStarted({ messages }, { payload }: PayloadAction<OutgoingMessage>) {
      const message = messages.find(
        ({ clientMessageId }) => clientMessageId === payload.clientMessageId,
      );
      if (message) message.status = 'sending';
      else messages.push({ ...payload, status: 'sending' });
    },
    sendFailed({ messages }, { payload: failedId }: PayloadAction<string>) {
      const message = messages.find(({ clientMessageId }) => clientMessageId === failedId);
      if (message) message.status = 'failed';
    },
    unsentMessageDeleted(state, { payload: deletedId }: PayloadAction<string>) {
      state.messages = state.messages.filter(
        ({ clientMessageId }) => clientMessageId !== deletedId,
      );
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataErased, () => initialState)
      .addMatcher(
        isAnyOf(messagesReceived, messagesApi.endpoints.messageHistory.matchFulfilled),
        (state, { payload }) => {
          const storedIds = new Set(payload.messages.map((message) => message.clientMessageId));
          state.messages = state.messages.filter(
            ({ clientMessageId }) => !storedIds.has(clientMessageId),
          );
        },
      ),
});

export const { sendStarted, sendFailed, unsentMessageDeleted } = unsentMessagesSlice.actions;

/** No attempt outlives the app's process. */
function markMessagesFailed(messages: UnsentMessage[]): UnsentMessage[] {
  return messages.map((message) => ({ ...message, status: 'failed' }));
}

export function createUnsentMessagesReducer() {
  return persistSlice(unsentMessagesSlice, {
    version: 1,
    transforms: [createTransform(null, markMessagesFailed, { whitelist: ['messages'] })],
  });
}
