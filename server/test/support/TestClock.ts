import type { Clock } from "../../src/clock";

export const START_TIME = "2027-01-10T12:00:00.000Z";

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
