import { useRef, useState } from 'react';

import { useIsOnline } from '../../store/hooks';
import { useErrorToast } from '../feedback/useErrorToast';

export interface ActionProps {
  /** May be async. An ApiError that it throws, as `mutation(...).unwrap()` does, shows as a toast. */
  onPress: () => unknown;
  /** Marks a write: offline, the control looks disabled and a press shows the offline toast. */
  requiresConnection?: boolean;
}

/** Runs `onPress` at most once at a time, and reports its progress and failure. */
export function useAction({ onPress, requiresConnection = false }: ActionProps) {
  const showErrorToast = useErrorToast();
  const isUnavailable = !useIsOnline() && requiresConnection;
  const [isRunning, setIsRunning] = useState(false);
  // A second press can arrive before the render that `isRunning` causes.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isUnavailable) return showErrorToast({ code: 'offline' });
    if (isRunningRef.current) return;

    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await result.catch(showErrorToast).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning, isUnavailable };
}
