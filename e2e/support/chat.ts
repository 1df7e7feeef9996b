import { randomUUID } from 'node:crypto';

import { createSocket } from '../../app/src/services/socket';
import { callApi } from './api';
import { API_URL } from './environment';
import { findField, pressButton } from './screen';

const ACKNOWLEDGEMENT_TIMEOUT_MILLISECONDS = 30_000;

export function createConversation(user, participant, listing?) {
  return callApi(user, 'POST /conversations', {
    participantId: participant.id,
    contextId: listing?.id,
    contextType: listing?.listingType,
  });
}

/** Emits all `texts` as `sender` without waiting in between, then waits for the acknowledgements. */
export async function sendMessages(sender, conversation, texts, serverUrl = API_URL) {
  const socket = createSocket(serverUrl);
  socket.auth = { token: sender.token };
  socket.connect();
  const sendText = (text) =>
    socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MILLISECONDS).emitWithAck('message:send', {
      conversationId: conversation.id,
      clientMessageId: randomUUID(),
      text,
    });
  await Promise.all(texts.map(sendText)).finally(() => socket.disconnect());
}

export async function sendFromComposer(page, text) {
  await findField(page, 'Message').fill(text);
  await pressButton(page, 'Send');
}
