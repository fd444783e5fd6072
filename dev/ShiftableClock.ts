import { systemClock, type Clock } from "@/src/services/clock";

import { createMemoryStorage, createStoredValue, type StoredValue } from "./keyValueStorage";

/** Runs at the system clock's rate, at an offset from it. */
export class ShiftableClock implements Clock {
  private readonly storedOffsetMs: StoredValue<number>;

  constructor(storage = createMemoryStorage()) {
    this.storedOffsetMs = createStoredValue(storage, "dev.clockOffsetMs", 0);
  }

  get offsetMs(): number {
    return this.storedOffsetMs.get();
  }

  shiftTime(deltaMs: number): void {
    this.storedOffsetMs.set(this.offsetMs + deltaMs);
  }

  setTime(timeMs: number): void {
    this.storedOffsetMs.set(timeMs - systemClock.getTimeMs());
  }

  resetTime(): void {
    this.storedOffsetMs.set(0);
  }

  getTimeMs() {
    return systemClock.getTimeMs() + this.offsetMs;
  }
}
