import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { ConversationResponse } from '../../api/generated';
import type { MessageHistory } from '../../api/messages';
import { useSocket } from '../../api/socket';
import { useAppSelector, useIsOnline } from '../../store/hooks';

/**
 * Marks the incoming messages of `history` as read while the user can see them.
 * A new `fetchedAt` of the conversation repeats a receipt that was lost.
 */
export function useReadReceipts(
  { id: conversationId, participant, readSequence }: ConversationResponse,
  history: MessageHistory | undefined,
  fetchedAt: number | undefined,
): void {
  const socket = useSocket();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isAppActive = useAppSelector((state) => state.api.config.focused);
  const sequence =
    history?.messages.findLast(({ senderId }) => senderId === participant.id)?.sequence ?? 0;
  const isReceiptDue = isOnline && isScreenFocused && isAppActive && sequence > readSequence;

  useEffect(() => {
    if (isReceiptDue) socket.emit('message:read', { conversationId, sequence });
  }, [conversationId, fetchedAt, isReceiptDue, sequence, socket]);
}
