export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

export const systemClock: Clock = { getTimeMs: Date.now };
