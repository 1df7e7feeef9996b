import type { ConversationResponse, MessageResponse } from '../../api/generated';
import { type CalendarDate, getLocalDate } from '../../i18n/calendarDates';
import type { Translate } from '../../i18n/useTranslation';
import type { UnsentMessage } from '../../store/unsentMessages';

export type ChatMessage = MessageResponse | UnsentMessage;
export type DeliveryStatus = UnsentMessage['status'] | 'sent' | 'read';

export function isUnsent(message: ChatMessage): message is UnsentMessage {
  return 'status' in message;
}

export function isHidden(message: ChatMessage): boolean {
  return !isUnsent(message) && message.isHidden;
}

export function getMessageTime(message: ChatMessage): number {
  return isUnsent(message) ? message.createdAt : message.sentAt;
}

export function getMessagePhotoUrl(message: ChatMessage): string | null {
  return isUnsent(message) ? (message.photoUri ?? null) : message.photoUrl;
}

/** Returns the text of `message`, or the words that stand for a photo or hidden message. */
export function describeMessage(message: ChatMessage, t: Translate): string {
  if (isHidden(message)) return t('chat.hiddenMessage');
  return getMessagePhotoUrl(message) ? t('chat.photo') : message.text;
}

/** Returns null for a message from the other participant. */
export function getDeliveryStatus(
  message: ChatMessage,
  { participant, participantReadSequence }: ConversationResponse,
): DeliveryStatus | null {
  if (isUnsent(message)) return message.status;
  if (message.senderId === participant.id) return null;
  return message.sequence <= participantReadSequence ? 'read' : 'sent';
}

/** Returns the date of `message` if it starts a later day than that of `previousMessage`. */
export function getSeparatorDate(
  message: ChatMessage,
  previousMessage?: ChatMessage,
): CalendarDate | null {
  const date = getLocalDate(getMessageTime(message));
  return !previousMessage || date > getLocalDate(getMessageTime(previousMessage)) ? date : null;
}
