import { getPermissionsAsync } from 'expo-notifications';

import { devicePushService } from './pushService';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the system permission %j is "%s"', async (response, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await devicePushService.getPermission()).toBe(expectedPermission);
});
