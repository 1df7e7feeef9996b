// Generated from api/openapi.json by `npm run generate:api`.
import type * as Api from './generated';

export type ConversationChangedEvent = {
  conversationId: string;
};
export type ErrorAcknowledgement = {
  error: Api.ErrorResponse;
};
export type MessageAcknowledgement = {
  message: Api.MessageResponse;
};
export type MessageReadEvent = {
  conversationId: string;
  sequence: number;
  userId: string;
};
export type MessageReadRequest = {
  conversationId: string;
  sequence: number;
};
export type MessageSendRequest = {
  clientMessageId?: string | null;
  conversationId: string;
  text: string;
};
export type SocketAuthRequest = {
  token: string;
};
export type TypingEvent = {
  conversationId: string;
};
export type TypingRequest = {
  conversationId: string;
};
