import { type RequestContext, sendRequest, sessionExpired } from '../api/client';
import type { ApiError } from '../api/errors';
import type { MessageResponse } from '../api/generated';
import type { ApiSocket } from '../api/socket';
import { conversationsChanged, receiveMessage } from './messageSync';
import type { AppThunk } from './rootReducer';
import { type OutgoingMessage, sendFailed, sendStarted } from './unsentMessages';

const ACKNOWLEDGEMENT_TIMEOUT_MILLISECONDS = 5000;
const UPLOAD_TIMEOUT_MILLISECONDS = 60_000;

type SendError = ApiError | { code: 'photo_unreadable' };

interface SendResult {
  data?: MessageResponse;
  error?: SendError;
}

/**
 * Shows all `messages` at once and makes one attempt for each. Returns the last error, if any.
 * The attempts are sequential, which keeps photos in order and only one decoded in memory.
 */
export function deliverMessages(messages: OutgoingMessage[]): AppThunk<SendError | undefined> {
  return async (dispatch, getState, services) => {
    const { token } = getState().auth;
    const isSameSession = () => getState().auth.token === token;
    let lastError: SendError | undefined;

    for (const message of messages) dispatch(sendStarted(message));
    for (const message of messages) {
      const result = isSameSession()
        ? await transmitMessage(message, { services, getState, dispatch })
        : {};
      if (result.data) await dispatch(receiveMessage(result.data));
      else dispatch(sendFailed(message.clientMessageId));
      lastError = result.error ?? lastError;
    }

    if (lastError?.code === 'recipient_unavailable') dispatch(conversationsChanged());
    return lastError;
  };
}

function transmitMessage(message: OutgoingMessage, context: RequestContext): Promise<SendResult> {
  return message.photoUri
    ? uploadPhoto(message, message.photoUri, context)
    : emitText(message, context);
}

async function emitText(
  { conversationId, clientMessageId, text }: OutgoingMessage,
  { services, getState, dispatch }: RequestContext,
): Promise<SendResult> {
  const socket: ApiSocket = services.socket;
  const { token } = getState().auth;
  const reply = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MILLISECONDS)
    .emitWithAck('message:send', { conversationId, clientMessageId, text })
    // It rejects on the timeout and on a disconnection.
    .catch(() => null);

  if (getState().auth.token !== token) return { error: { code: 'session_changed' } };
  if (!reply) return { error: { code: 'offline' } };
  if ('message' in reply) return { data: reply.message };
  if (reply.error.code === 'unauthenticated') dispatch(sessionExpired());
  return reply;
}

async function uploadPhoto(
  { conversationId, clientMessageId }: OutgoingMessage,
  photoUri: string,
  context: RequestContext,
): Promise<SendResult> {
  const { compressPhoto, createUploadPart } = context.services.photoService;
  // The system may have purged the picker's file since the first attempt.
  const file = await compressPhoto(photoUri)
    .then(createUploadPart)
    .catch(() => null);
  if (!file) return { error: { code: 'photo_unreadable' } };

  const form = new FormData();
  form.append('clientMessageId', clientMessageId);
  form.append('file', file);
  return sendRequest<MessageResponse>(
    {
      method: 'POST',
      url: `/conversations/${conversationId}/photos`,
      headers: { 'Idempotency-Key': clientMessageId },
      data: form,
      timeout: UPLOAD_TIMEOUT_MILLISECONDS,
    },
    context,
  );
}
