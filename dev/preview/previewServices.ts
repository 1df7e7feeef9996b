import type { AppServices } from '@sprava/app/src/services/AppServices';
import type { ConnectivityMonitor } from '@sprava/app/src/services/connectivityMonitor';
import { createDeviceServices } from '@sprava/app/src/services/deviceServices';
import type { FileSharer } from '@sprava/app/src/services/fileSharer';
import type { PushPermission } from '@sprava/app/src/services/pushService';
import type { TokenStorage } from '@sprava/app/src/services/tokenStorage';

import { PreviewDateTimePicker } from './PreviewDateTimePicker';

const PUSH_PERMISSION_KEY = 'pushPermission';

function createTokenStorage(key: string): TokenStorage {
  return {
    loadToken: async () => localStorage.getItem(key),
    saveToken: async (token) => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

const connectivityMonitor: ConnectivityMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), controller);
    addEventListener('offline', () => listener(false), controller);
    listener(navigator.onLine);
    return () => controller.abort();
  },
  // The browser reports every change by itself.
  checkConnection() {},
};

const fileSharer: FileSharer = {
  async shareTextFile({ fileName, content, mimeType }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
  },
  // A download leaves no file with the app.
  eraseSharedFiles() {},
};

async function getPushPermission(): Promise<PushPermission> {
  return (localStorage.getItem(PUSH_PERMISSION_KEY) as PushPermission | null) ?? 'undetermined';
}

async function requestPushPermission(): Promise<PushPermission> {
  const permission = confirm('Allow Sprava to send notifications?') ? 'granted' : 'denied';
  localStorage.setItem(PUSH_PERMISSION_KEY, permission);
  return permission;
}

async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

/** The device services, with an adapter for each one that a browser lacks. */
export function createPreviewServices(apiUrl: string): AppServices {
  const deviceServices = createDeviceServices(apiUrl);
  return {
    ...deviceServices,
    tokenStorage: createTokenStorage('sessionToken'),
    revocationStorage: createTokenStorage('tokenToRevoke'),
    connectivityMonitor,
    fileSharer,
    dateTimePicker: { presentation: 'inline', Picker: PreviewDateTimePicker },
    photoService: {
      ...deviceServices.photoService,
      // The picker's web version reports the camera as always allowed.
      pickPhotos: async (source, maxCount) =>
        source === 'camera' && (await isCameraDenied())
          ? 'permissionDenied'
          : deviceServices.photoService.pickPhotos(source, maxCount),
      createUploadPart: async (uri) => (await fetch(uri)).blob(),
      // A page has no access to the browser's image cache.
      eraseLocalPhotos: async () => {},
    },
    pushService: {
      ...deviceServices.pushService,
      getPermission: getPushPermission,
      requestPermission: requestPushPermission,
    },
    openSystemSettings: async () => void (await requestPushPermission()),
  };
}
