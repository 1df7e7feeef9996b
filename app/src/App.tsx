import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import { type AppStore, loadStore } from './store/store';
import { FONT_SOURCES } from './theme/typography';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void loadStore(services).then(setStore);
  }, [services]);

  if (!store || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders services={services} store={store}>
      <RootNavigator onReady={SplashScreen.hide} />
    </AppProviders>
  );
}
