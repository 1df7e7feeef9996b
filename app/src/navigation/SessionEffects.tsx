import { useAccount } from '../store/hooks';
import { useAccountSync } from '../store/useAccountSync';
import { useChatSync } from '../store/useChatSync';
import { useSocketConnection } from '../store/useSocketConnection';
import { useDeviceRegistration } from './useDeviceRegistration';
import { useNotificationEffects } from './useNotificationEffects';

/** Runs what must be active for as long as a user is signed in. */
export function SessionEffects() {
  useAccountSync();
  useDeviceRegistration();
  return useAccount().isOnboarded ? <OnboardedSessionEffects /> : null;
}

function OnboardedSessionEffects() {
  useChatSync();
  useNotificationEffects();
  useSocketConnection();
  return null;
}
