import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { OfflineStripProvider } from './components/feedback/OfflineStrip';
import { ToastHost } from './components/feedback/ToastHost';
import { LanguageContext } from './i18n/useTranslation';
import { type AppServices, ServicesContext } from './services/AppServices';
import { useAppSelector } from './store/hooks';
import type { AppStore } from './store/store';
import { useDeviceEvents } from './store/useDeviceEvents';

type AppProvidersProps = PropsWithChildren<{ services: AppServices; store: AppStore }>;

export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppShell>{children}</AppShell>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

function AppShell({ children }: PropsWithChildren) {
  const language = useAppSelector((state) => state.preferences.language);
  useDeviceEvents();

  return (
    <LanguageContext value={language}>
      <StatusBar style="auto" />
      <OfflineStripProvider>
        <ErrorBoundary>{children}</ErrorBoundary>
      </OfflineStripProvider>
      <ToastHost />
    </LanguageContext>
  );
}
