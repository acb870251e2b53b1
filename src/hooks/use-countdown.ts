import { useEffect, useState } from 'react';

/** Returns the whole seconds left of `durationSeconds` since `startedAt`, a time in milliseconds. */
export function useCountdown(startedAt: number, durationSeconds: number): number {
  const [now, setNow] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / 1000));
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return isRunning ? durationSeconds - elapsedSeconds : 0;
}
