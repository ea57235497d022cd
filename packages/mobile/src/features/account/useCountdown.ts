import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1_000;

/** Returns the seconds left of `durationSeconds` from device time `startTime`. Time in the background counts. */
export function useCountdown(startTime: number, durationSeconds: number): number {
  const [time, setTime] = useState(startTime);
  const elapsedSeconds = Math.floor(Math.max(time - startTime, 0) / 1_000);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
