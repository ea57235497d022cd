import type { Clock } from '../clock';

/** A Monday, during the morning session. */
const DEFAULT_TEST_TIME = '2026-03-02T10:00:00+07:00';

/** A clock that moves only when a test moves it. */
export interface TestClock extends Clock {
  setTime(timestamp: string): void;
  advanceTime(durationMs: number): void;
}

export function createTestClock(timestamp = DEFAULT_TEST_TIME): TestClock {
  let time = Date.parse(timestamp);
  return {
    getTime: () => time,
    setTime(nextTimestamp) {
      time = Date.parse(nextTimestamp);
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}
