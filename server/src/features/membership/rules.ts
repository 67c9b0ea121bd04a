import { DAY_MS } from "../../clock.ts";

export const COHORT_SIZE = 15;
export const FOUNDING_SEAT_COUNT = 150;
export const FOUNDING_WINDOW_DAY_COUNT = 45;
export const FOUNDING_REQUIRED_DAY_COUNT = 30;
export const SPACE_REQUIRED_DAY_COUNT = 30;

const MAX_CLOCK_SKEW_MS = DAY_MS;
const MAX_UPLOAD_DELAY_MS = 7 * DAY_MS;

/** Founding access allows for a week offline, but not for a window filled in by changing the phone's clock. */
export function isTimelyUpload(recordedAt: Date, receivedAt: Date): boolean {
  const delayMs = receivedAt.getTime() - recordedAt.getTime();

  return delayMs >= -MAX_CLOCK_SKEW_MS && delayMs <= MAX_UPLOAD_DELAY_MS;
}
