import { io, type Socket } from 'socket.io-client';

export function createSocket(apiUrl: string): Socket {
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  // Socket.IO would read a path in its URL as a namespace.
  return io(origin, { path: pathname, transports: ['websocket'], autoConnect: false });
}
