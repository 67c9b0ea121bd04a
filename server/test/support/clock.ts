import { addMilliseconds, type Clock } from "../../src/clock.ts";

/** A Monday. */
export const DEFAULT_NOW = "2027-03-01T12:00:00.000Z";

/** Stands still until a test moves it. */
export class TestClock implements Clock {
  #now = new Date(DEFAULT_NOW);

  getNow() {
    return this.#now;
  }

  setNow(timestamp: string | Date) {
    this.#now = new Date(timestamp);
  }

  advanceTime(durationMs: number) {
    this.#now = addMilliseconds(this.#now, durationMs);
  }
}
