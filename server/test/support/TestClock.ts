import type { Clock } from "../../src/clock";

export const YESTERDAY = "2027-01-09T12:00:00.000Z";
export const START_TIME = "2027-01-10T12:00:00.000Z";
/** The end of a mock subscription's period, and of the period after it. */
export const PERIOD_END = "2027-02-01T00:00:00.000Z";
export const NEXT_PERIOD_END = "2028-02-01T00:00:00.000Z";

/** Stands still until a test moves it. */
export class TestClock implements Clock {
  private timeMs = Date.parse(START_TIME);

  getTimeMs() {
    return this.timeMs;
  }

  advance(durationMs: number) {
    this.timeMs += durationMs;
  }

  setTime(timestamp: string) {
    this.timeMs = Date.parse(timestamp);
  }
}
