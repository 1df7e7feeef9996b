import { App } from '@sprava/app/src/App';
import type { AppServices } from '@sprava/app/src/services/AppServices';
import { createDeviceServices } from '@sprava/app/src/services/deviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createPreviewServices } from './preview/previewServices';
import { applyPreviewStyles } from './preview/previewStyles';
import { createFakePushService } from './push.fake';

const isPreview = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle; on a phone, `localhost` is the phone. */
function getApiUrl(): string {
  const hostname = isPreview ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  // The end-to-end tests set `apiUrl`, so that one exported preview works with any port.
  const configuredUrl =
    (isPreview && localStorage.getItem('apiUrl')) || process.env.EXPO_PUBLIC_API_URL;
  return configuredUrl ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

const platformServices = (isPreview ? createPreviewServices : createDeviceServices)(getApiUrl());
const services: AppServices = {
  ...platformServices,
  pushService: createFakePushService(platformServices),
};

if (isPreview) applyPreviewStyles();
registerRootComponent(() => createElement(App, { services }));
