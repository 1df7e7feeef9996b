import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useIsOnline } from '../../store/hooks';

/** Makes the status bar light while a photo of this screen is behind it. */
export function PhotoStatusBar() {
  const isFocused = useIsFocused();
  // Offline, the Offline strip is behind the status bar instead.
  const isOnline = useIsOnline();
  return isFocused && isOnline ? <StatusBar style="light" /> : null;
}
