import type { Clock } from "@/src/services/clock";

/** Stands still until a test moves it. */
export class FakeClock implements Clock {
  private timeMs: number;

  /** Starts at local noon on Sunday, January 10, 2027, so that the local date is the same in every time zone. */
  constructor(timeMs = new Date(2027, 0, 10, 12).getTime()) {
    this.timeMs = timeMs;
  }

  shiftTime(deltaMs: number): void {
    this.timeMs += deltaMs;
  }

  setTime(timeMs: number): void {
    this.timeMs = timeMs;
  }

  getTimeMs() {
    return this.timeMs;
  }
}
