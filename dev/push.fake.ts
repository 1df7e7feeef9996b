import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppServices } from '@sprava/app/src/services/AppServices';
import type { PushNotification, PushService } from '@sprava/app/src/services/pushService';
import { randomUUID } from 'expo-crypto';

const TOKEN_KEY = 'fakePushToken';
const POLL_INTERVAL_MILLISECONDS = 1000;

/** Returns a token that is fixed for this installation. */
async function loadDeviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Keeps the platform's permission handling, and emits the pushes that the dev server logged. */
export function createFakePushService({ pushService, httpClient }: AppServices): PushService {
  const deviceToken = loadDeviceToken();

  return {
    ...pushService,
    register: () => deviceToken,
    onReceive(listener) {
      let seenCount: number | undefined;

      async function emitNewPushes() {
        const response = await httpClient
          .get<PushNotification[]>(`/dev/pushes/${await deviceToken}`)
          .catch(() => undefined);
        if (!response) return;
        const newPushes = response.data.slice(seenCount ?? response.data.length);
        seenCount = response.data.length;
        if ((await pushService.getPermission()) === 'granted') newPushes.forEach(listener);
      }

      void emitNewPushes();
      const timer = setInterval(emitNewPushes, POLL_INTERVAL_MILLISECONDS);
      return () => clearInterval(timer);
    },
  };
}
