import type { Clock } from '@phin/server/clock';

/** A clock that runs at normal speed from whatever time it was last set to. */
export interface AdjustableClock extends Clock {
  setTime(time: number): void;
}

export function createAdjustableClock(startTime = Date.now()): AdjustableClock {
  let offsetMs = startTime - Date.now();
  return {
    getTime: () => Date.now() + offsetMs,
    setTime(time) {
      offsetMs = time - Date.now();
    },
  };
}
