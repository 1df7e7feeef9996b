import type { ExpoConfig } from 'expo/config';

import appConfig from '../app/app.json';

// Asset paths are relative to the project directory, which is dev/ here.
const sharedConfig: ExpoConfig = JSON.parse(
  JSON.stringify(appConfig.expo).replaceAll('./assets/', '../app/assets/'),
);

const config: ExpoConfig = {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
};

export default config;
