import * as Notifications from 'expo-notifications';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushNotification {
  title: string;
  body: string;
  link: string;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns the device token, or null if no push vendor issues one. */
  register(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onReceive(listener: (notification: PushNotification) => void): () => void;
}

// Android 13 and later report the status `denied` before the first request too.
function convertPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Handles the system permission. No push vendor is wired, so there is no token and no delivery. */
export const devicePushService: PushService = {
  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),
  register: async () => null,
  onReceive: () => () => {},
};
