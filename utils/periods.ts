import takeWhile from "lodash/takeWhile";
import moment from "moment";
import type { SynthesisPeriod } from "../api/types";
import { PERIODS } from "../constants/insights";
import type { LocalEntry } from "../types/journal";
import { addDays, formatDate } from "./dates";

/** Both dates are included. */
type DateRange = { startDate: string; endDate: string };

export function getPeriodRange(period: SynthesisPeriod, endDate: string): DateRange {
  return { startDate: addDays(endDate, 1 - PERIODS[period].dayCount), endDate };
}

/** `entries` are sorted newest first, so the entries before `startDate` are never visited. */
export function listEntriesInRange(entries: LocalEntry[], { startDate, endDate }: DateRange): LocalEntry[] {
  return takeWhile(entries, ({ localDate }) => localDate >= startDate).filter(({ localDate }) => localDate <= endDate);
}

/** For a date whose year the surrounding period already gives. */
export function formatPeriodDate(date: string, format: string): string {
  return moment.utc(date).format(format);
}

export function formatDateRange({ startDate, endDate }: DateRange, today: string): string {
  if (moment.utc(startDate).isSame(moment.utc(endDate), "month")) {
    return `${formatPeriodDate(startDate, "D")} – ${formatDate(endDate, today, "D MMMM")}`;
  }

  return `${formatPeriodDate(startDate, "D MMM")} – ${formatDate(endDate, today, "D MMM")}`;
}
