import { DateTime } from "luxon";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** Returns the YYYY-MM-DD calendar date of `instant` in the IANA zone `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  return formatDate(DateTime.fromJSDate(instant, { zone: timezone }));
}

export function parseDate(localDate: string): DateTime {
  return DateTime.fromISO(localDate, { zone: "utc", locale: "en" });
}

/** Adds `dayCount` calendar days, which may be negative, to a YYYY-MM-DD date. */
export function addDays(localDate: string, dayCount: number): string {
  return formatDate(parseDate(localDate).plus({ days: dayCount }));
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

function formatDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`invalid date: ${dateTime.invalidExplanation}`);

  return date;
}
