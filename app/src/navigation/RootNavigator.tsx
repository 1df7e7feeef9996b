import { NavigationContainer, type NavigationContainerProps } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { SheetProvider } from '../components/sheets/SheetProvider';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { RootParams } from '../screens/routes';
import { useAppSelector } from '../store/hooks';
import { HomeTabs } from './HomeTabs';
import { linking } from './linking';
import { marketplaceRoutes } from './routes';
import { SessionEffects } from './SessionEffects';
import { extendStackRouter } from './stackRouter';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootParams>();

const marketplaceScreens = Object.entries(marketplaceRoutes).map(
  ([name, { component, isModal }]) => (
    <Stack.Screen
      key={name}
      name={name as keyof RootParams}
      component={component as ComponentType}
      options={isModal ? { animation: 'slide_from_bottom' } : undefined}
    />
  ),
);

export function RootNavigator(props: Pick<NavigationContainerProps, 'initialState' | 'onReady'>) {
  const isSignedIn = useAppSelector((state) => state.auth.token !== null);
  const isOnboarded = useAppSelector((state) => state.auth.account?.isOnboarded === true);

  return (
    <NavigationContainer linking={linking} theme={useNavigationTheme()} {...props}>
      <SheetProvider>
        {isSignedIn && <SessionEffects />}
        {/* `lastUnhandled` opens a link that arrived before sign-in once its screen exists. */}
        <Stack.Navigator
          UNSTABLE_router={extendStackRouter}
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenOptions={{ headerShown: false }}
        >
          {!isSignedIn && (
            <>
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
              <Stack.Screen name="Code" component={CodeScreen} />
            </>
          )}
          {isSignedIn && !isOnboarded && (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          {isSignedIn && isOnboarded && (
            <>
              <Stack.Screen name="Home" component={HomeTabs} />
              {marketplaceScreens}
            </>
          )}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
