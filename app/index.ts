import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';

// app.config.ts stops a build without this variable.
const deviceServices = createDeviceServices(process.env.EXPO_PUBLIC_API_URL!);

registerRootComponent(() => createElement(App, { services: deviceServices }));
