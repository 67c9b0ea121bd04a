import { addDays, parseDate } from "../../clock.ts";
import type { SynthesisPeriod } from "./schemas.ts";

/** `historyDayCount` covers the period and the earlier days that its baselines, comparison and patterns use. */
export const PERIOD_RULES = {
  week: { dayCount: 7, historyDayCount: 35, minEntryCount: 3 },
  month: { dayCount: 30, historyDayCount: 90, minEntryCount: 8 },
};

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return parseDate(laterDate).diff(parseDate(earlierDate), "days").days;
}

export function getStartDate(period: SynthesisPeriod, endDate: string): string {
  return addDays(endDate, 1 - PERIOD_RULES[period].dayCount);
}

export function getHistoryStartDate(period: SynthesisPeriod, endDate: string): string {
  return addDays(endDate, 1 - PERIOD_RULES[period].historyDayCount);
}

/** Returns the Sunday on or after `localDate`. */
export function getCalendarWeekEndDate(localDate: string): string {
  return addDays(localDate, PERIOD_RULES.week.dayCount - parseDate(localDate).weekday);
}
