import minBy from "lodash/minBy";
import type { Drop, Entry, Synthesis, SynthesisPeriod } from "../../api/types";
import { PERIODS } from "../../constants/insights";
import { getToday } from "../../utils/dates";
import { getPeriodRange } from "../../utils/periods";
import { FIXED_TIMESTAMP } from "./fixtures";

const SAMPLE_PATTERN = {
  factor: "sleepHours",
  text: "After 7+ hours of sleep you averaged 7.8 (11 entries); after less, 5.9 (6 entries).",
};

export function createSynthesis(changes: Partial<Synthesis> = {}): Synthesis {
  const { period = "week", endDate = getToday() } = changes;

  return {
    id: `${period}-${endDate}`,
    userId: "member",
    period,
    ...getPeriodRange(period, endDate),
    finished: false,
    entryCount: PERIODS[period].minEntryCount,
    summary: `This is a sample summary of a steady ${period}.`,
    drops: [],
    patterns: [],
    createdAt: FIXED_TIMESTAMP,
    ...changes,
  };
}

export function createDrop(entry: Entry, citedEntries: Entry[] = []): Drop {
  return {
    date: entry.localDate,
    metric: entry.performance === null ? "mentalEnergy" : "performance",
    value: entry.performance ?? entry.mentalEnergy,
    cause: "Likely cause: 5.5 h of sleep against your usual 7.5 h.",
    entryIds: [entry, ...citedEntries].map(({ id }) => id),
  };
}

/** Fixed text, with the lowest-rated entry as its drop. The drop rule itself exists only on the server. */
export function createSampleSynthesis(period: SynthesisPeriod, allEntries: Entry[]): Synthesis | null {
  const { startDate } = getPeriodRange(period, getToday());
  const entries = allEntries.filter(({ localDate }) => localDate >= startDate);
  if (entries.length < PERIODS[period].minEntryCount) {
    return null;
  }

  const lowestEntry = minBy(entries, "performance");
  return createSynthesis({
    period,
    entryCount: entries.length,
    drops: lowestEntry ? [createDrop(lowestEntry)] : [],
    patterns: period === "month" ? [SAMPLE_PATTERN] : [],
  });
}
