import { useEffect, useState } from 'react';

/** Counts down by the clock, so it stays right while the user is in their mail app. */
export function useCountdown(initialSeconds: number) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const [endTime, setEndTime] = useState(currentTime + initialSeconds * 1000);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  function restartCountdown(seconds: number) {
    const now = Date.now();
    setCurrentTime(now);
    setEndTime(now + seconds * 1000);
  }

  return {
    remainingSeconds: Math.max(0, Math.ceil((endTime - currentTime) / 1000)),
    restartCountdown,
  };
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
