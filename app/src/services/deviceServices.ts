import { create as createAxios } from 'axios';
import { openSettings } from 'expo-linking';

import type { AppServices } from './AppServices';
import { createConnectivityMonitor } from './connectivityMonitor';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceFileSharer } from './fileSharer';
import { devicePhotoService } from './photoService';
import { devicePushService } from './pushService';
import { createSocket } from './socket';
import { createTokenStorage } from './tokenStorage';

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

export function createDeviceServices(serverUrl: string): AppServices {
  const apiUrl = serverUrl.replace(/\/+$/, '');
  return {
    apiUrl,
    // Only the XHR adapter can upload a file from its URI and report the progress.
    httpClient: createAxios({
      baseURL: apiUrl,
      adapter: 'xhr',
      timeout: REQUEST_TIMEOUT_MILLISECONDS,
    }),
    socket: createSocket(apiUrl),
    tokenStorage: createTokenStorage('sessionToken'),
    revocationStorage: createTokenStorage('tokenToRevoke'),
    connectivityMonitor: createConnectivityMonitor(apiUrl),
    pushService: devicePushService,
    photoService: devicePhotoService,
    dateTimePicker: deviceDateTimePicker,
    fileSharer: deviceFileSharer,
    openSystemSettings: openSettings,
  };
}
