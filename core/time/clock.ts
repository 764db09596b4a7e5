export interface Clock {
  /** Returns the current time in milliseconds since the Unix epoch. */
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };
