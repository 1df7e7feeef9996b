import { EventEmitter } from 'node:events';

/**
 * The part of socket.io-client's Socket that the app uses. `handlers` maps the name of a client
 * event to a function from its payload to the acknowledgement; without one, the emit times out.
 */
export function createFakeSocket(handlers = {}) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const emittedEvents = [];

  function emitEvent(eventName, payload) {
    if (!socket.connected) return undefined;
    emittedEvents.push({ eventName, payload });
    return handlers[eventName]?.(payload);
  }

  function closeConnection(reason) {
    socket.connected = false;
    emitter.emit('disconnect', reason);
  }

  const socket = {
    auth: {},
    connected: false,
    /** Whether Socket.IO would reconnect by itself. */
    active: false,
    on: (eventName, listener) => emitter.on(eventName, listener),
    off: (eventName, listener) => emitter.off(eventName, listener),
    emit: emitEvent,
    timeout: (milliseconds) => ({
      emitWithAck: (eventName, payload) =>
        new Promise((resolve, reject) => {
          const acknowledgement = emitEvent(eventName, payload);
          if (acknowledgement) resolve(acknowledgement);
          else setTimeout(() => reject(new Error('operation has timed out')), milliseconds);
        }),
    }),
    connect() {
      if (socket.connected) return;
      socket.connected = socket.active = socket.refusalCode === null;
      if (socket.connected) emitter.emit('connect');
      else emitter.emit('connect_error', new Error(socket.refusalCode));
    },
    disconnect() {
      socket.active = false;
      closeConnection('io client disconnect');
    },

    handlers,
    /** The error code with which the server refuses connections. */
    refusalCode: null,
    receiveEvent: (eventName, payload) => void emitter.emit(eventName, payload),
    loseConnection: () => closeConnection('transport close'),
    disconnectFromServer() {
      socket.active = false;
      closeConnection('io server disconnect');
    },
    getEmittedPayloads: (eventName) =>
      emittedEvents.filter((event) => event.eventName === eventName).map(({ payload }) => payload),
  };
  return socket;
}
