import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import { useServices } from '../services/AppServices';
import type { MessageResponse, NotificationResponse } from './generated';
import type {
  ConversationChangedEvent,
  ErrorAcknowledgement,
  MessageAcknowledgement,
  MessageReadEvent,
  MessageReadRequest,
  MessageSendRequest,
  TypingEvent,
  TypingRequest,
} from './generatedSocketPayloads';

interface ServerEvents {
  connect: () => void;
  'message:new': (message: MessageResponse) => void;
  'message:read': (event: MessageReadEvent) => void;
  'message:removed': (message: MessageResponse) => void;
  'conversation:changed': (event: ConversationChangedEvent) => void;
  'conversation:typing': (event: TypingEvent) => void;
  'notification:new': (notification: NotificationResponse) => void;
}

interface ClientEvents {
  'message:send': (
    request: MessageSendRequest,
    acknowledge: (reply: MessageAcknowledgement | ErrorAcknowledgement) => void,
  ) => void;
  'message:read': (request: MessageReadRequest) => void;
  'conversation:typing': (request: TypingRequest) => void;
}

export type ApiSocket = Socket<ServerEvents, ClientEvents>;

export function useSocket(): ApiSocket {
  return useServices().socket;
}

/** Calls the latest `listener` on each `eventName` while the calling component is mounted. */
export function useSocketEvent<Name extends keyof ServerEvents>(
  eventName: Name,
  listener: (payload: Parameters<ServerEvents[Name]>[0]) => void,
): void {
  const { socket } = useServices();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent: typeof listener = (payload) => handleEvent(payload);
    socket.on<string>(eventName, forwardEvent);
    return () => void socket.off<string>(eventName, forwardEvent);
  }, [eventName, socket]);
}
