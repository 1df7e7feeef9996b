import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useGetPushPermissionQuery, useRegisterDeviceMutation } from '../api/push';
import { useServices } from '../services/AppServices';

/** Registers after every permission check, which retries a failure and sends a changed token. */
export function useDeviceRegistration(): void {
  const { pushService } = useServices();
  const { data: permission, fulfilledTimeStamp: checkedAt } = useGetPushPermissionQuery();
  const [registerDevice] = useRegisterDeviceMutation();

  useEffect(() => {
    async function sendDeviceToken() {
      const token = await pushService.register();
      if (token === null) return;
      await registerDevice({
        'Idempotency-Key': randomUUID(),
        deviceRequest: { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
      });
    }
    if (permission === 'granted') void sendDeviceToken();
  }, [checkedAt, permission, pushService, registerDevice]);
}
