import { useAccountSync } from '../store/useAccountSync';

/** Runs what must be active for as long as a user is signed in. */
export function SessionEffects() {
  useAccountSync();
  return null;
}
