import { useState } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';

import type { ConversationResponse } from '../../api/generated';
import { useSocket, useSocketEvent } from '../../api/socket';

const TYPING_INTERVAL_MILLISECONDS = 3000;
const TYPING_TIMEOUT_MILLISECONDS = 5000;

/** Returns a throttled function that tells the other participant that the user is typing. */
export function useEmitTyping(conversationId: string): () => void {
  const socket = useSocket();
  return useThrottledCallback(
    () => {
      if (socket.connected) socket.emit('conversation:typing', { conversationId });
    },
    TYPING_INTERVAL_MILLISECONDS,
    { trailing: false },
  );
}

export function useIsParticipantTyping({ id, participant }: ConversationResponse): boolean {
  const [isTyping, setIsTyping] = useState(false);
  const scheduleReset = useDebouncedCallback(() => setIsTyping(false), TYPING_TIMEOUT_MILLISECONDS);

  useSocketEvent('conversation:typing', ({ conversationId }) => {
    if (conversationId !== id) return;
    setIsTyping(true);
    scheduleReset();
  });
  useSocketEvent('message:new', ({ conversationId, senderId }) => {
    if (conversationId === id && senderId === participant.id) setIsTyping(false);
  });

  return isTyping;
}
