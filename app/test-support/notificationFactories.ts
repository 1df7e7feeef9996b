import { randomUUID } from 'node:crypto';

export function buildNotification(fields = {}) {
  return {
    id: randomUUID(),
    kind: 'offer_received',
    title: 'New offer',
    body: 'Photographer for a wedding',
    link: `sprava://offers/${randomUUID()}`,
    isRead: false,
    createdAt: Date.now(),
    ...fields,
  };
}

/** A PushService whose `permission` a test can change, and whose user allows every request. */
export function createFakePushService(permission = 'granted') {
  const listeners = new Set();
  const pushService = {
    permission,
    getPermission: async () => pushService.permission,
    requestPermission: async () => (pushService.permission = 'granted'),
    register: async () => 'device-token',
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPush: (push) => listeners.forEach((listener) => listener(push)),
  };
  return pushService;
}
