import { addDays } from "../../src/clock.ts";
import type { Topic } from "../../src/features/analysis/topics.ts";
import { buildSynthesis } from "../../src/features/syntheses/buildSynthesis.ts";
import type { SourceEntry } from "../../src/features/syntheses/types.ts";

export const SUNDAY = "2027-02-28";

export function createProblem(topic: Topic) {
  return { topic, polarity: "problem", quote: "the athlete's own words" };
}

export function createStrength(topic: Topic, quote = "the athlete's own words") {
  return { topic, polarity: "strength", quote };
}

export function repeatDays(dayCount: number, overrides: Partial<SourceEntry> = {}) {
  return Array.from({ length: dayCount }, () => overrides);
}

/** Builds one entry per element of `days`, on consecutive dates that end on `endDate`. */
export function buildHistory(days: Partial<SourceEntry>[], endDate = SUNDAY) {
  return days.map((overrides, index) => ({
    id: `entry-${index}`,
    localDate: addDays(endDate, index + 1 - days.length),
    type: "training",
    sportId: "tennis",
    sleepHours: 7.5,
    sleepQuality: 4,
    soreness: 2,
    nutrition: 4,
    mentalEnergy: 4,
    performance: 7,
    topics: [],
    ...overrides,
  }));
}

export function buildWeek(days: Partial<SourceEntry>[], endDate = SUNDAY) {
  return buildSynthesis("week", endDate, buildHistory(days, endDate));
}
