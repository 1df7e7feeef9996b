import { conversationsChanged, receiveMessage } from './messageSync';
import type { AppThunk } from './rootReducer';
import { type OutgoingMessage, sendFailed, sendStarted } from './unsentMessages';
import { type RequestContext, sendRequest, sessionExpired } from '../api/client';
import type { ApiError } from '../api/errors';
import type { MessageResponse } from '../api/generated';
import type { ApiSocket } from '../api/socket';

const ACKNOWLEDGEMENT_TIMEOUT_MILLISECONDS = 5000;
const UPLOAD_TIMEOUT_MILLISECONDS = 60_000;

type SendError = ApiError | { code: 'photo_unreadable' };

interface SendResult {
  data?: MessageResponse;
  error?: SendError;
}

/** Makes one attempt to deliver `message`, and returns its error if it fails. */
export function deliverMessage(message: OutgoingMessage): AppThunk<SendError | undefined> {
  return async (dispatch, getState, services) => {
    const context = { services, getState, dispatch };
    dispatch(sendStarted(message));
    const { data: storedMessage, error } = message.photoUri
      ? await uploadPhoto(message, message.photoUri, context)
      : await emitText(message, context);

    if (storedMessage) await dispatch(receiveMessage(storedMessage));
    else dispatch(sendFailed(message.clientMessageId));
    if (error?.code === 'recipient_unavailable') dispatch(conversationsChanged());
    return error;
  };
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
  const file = await compressPhoto(photoUri).then(createUploadPart).catch(() => null);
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
