/** The source of the current time. Product rules read it instead of `Date.now()` or SQL's `now()`. */
export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now() };
