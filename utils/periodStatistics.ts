import groupBy from "lodash/groupBy";
import mean from "lodash/mean";
import round from "lodash/round";
import type { SynthesisPeriod } from "../api/types";
import { PERIODS } from "../constants/insights";
import type { RatingName } from "../constants/ratings";
import type { LocalEntry } from "../types/journal";
import { addDays } from "./dates";
import { getPeriodRange, listEntriesInRange } from "./periods";

export type PeriodDay = { date: string; entries: LocalEntry[] };

type PeriodEntries = {
  entries: LocalEntry[];
  /** The entries of the equally long period before. */
  previousEntries: LocalEntry[];
  /** Every date of the period, logged or not, oldest first. */
  days: PeriodDay[];
};

export function collectPeriodEntries(journal: LocalEntry[], period: SynthesisPeriod, today: string): PeriodEntries {
  const range = getPeriodRange(period, today);
  const entries = listEntriesInRange(journal, range);
  const entriesByDate = groupBy(entries, "localDate");
  const dates = Array.from({ length: PERIODS[period].dayCount }, (_, index) => addDays(range.startDate, index));

  return {
    entries,
    previousEntries: listEntriesInRange(journal, getPeriodRange(period, addDays(range.startDate, -1))),
    days: dates.map((date) => ({ date, entries: entriesByDate[date] ?? [] })),
  };
}

/** Returns the mean to one decimal, or null when no entry has the rating. An unrated entry is not a zero. */
export function getAverage(entries: LocalEntry[], rating: RatingName): number | null {
  const values = entries.flatMap((entry) => entry[rating] ?? []);

  return values.length === 0 ? null : round(mean(values), 1);
}

export function hasEntries(day: PeriodDay): boolean {
  return day.entries.length > 0;
}
