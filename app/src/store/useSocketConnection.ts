import type { Dispatch } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';

import { baseApi } from '../api/baseApi';
import { sessionExpired } from '../api/client';
import type { SocketAuthRequest } from '../api/generatedSocketPayloads';
import { type ApiSocket, useSocket, useSocketEvent } from '../api/socket';
import { useAppDispatch, useAppSelector, useIsOnline } from './hooks';

const RECONNECT_DELAY_MILLISECONDS = 3000;

/** Connects `socket` and keeps it connected. Returns the function that disconnects it. */
function openConnection(
  socket: ApiSocket,
  auth: SocketAuthRequest,
  dispatch: Dispatch,
): () => void {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconnect() {
    // Socket.IO retries after a network failure, but not after the server refuses or disconnects.
    if (socket.active) return;
    const jitteredDelay = RECONNECT_DELAY_MILLISECONDS * (0.5 + Math.random());
    reconnectTimer = setTimeout(() => socket.connect(), jitteredDelay);
  }

  function handleConnectError(error: Error) {
    if (error.message === 'unauthenticated') dispatch(sessionExpired());
    else scheduleReconnect();
  }

  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', scheduleReconnect);
  socket.auth = auth;
  socket.connect();

  return () => {
    clearTimeout(reconnectTimer);
    socket.off('connect_error', handleConnectError);
    socket.off('disconnect', scheduleReconnect);
    // Buffered events would otherwise be sent with the next user's token.
    socket.sendBuffer = [];
    socket.disconnect();
  };
}

/** Keeps the socket connected with the current token while the device is online. */
export function useSocketConnection(): void {
  const socket = useSocket();
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.auth.token);
  const isOnline = useIsOnline();
  const hasConnectedRef = useRef(false);

  useSocketEvent('connect', () => {
    // Events are not replayed, so a reconnection refetches every open query.
    if (hasConnectedRef.current) dispatch(baseApi.internalActions.onOnline());
    hasConnectedRef.current = true;
  });

  useEffect(
    () => (token && isOnline ? openConnection(socket, { token }, dispatch) : undefined),
    [dispatch, isOnline, socket, token],
  );
}
