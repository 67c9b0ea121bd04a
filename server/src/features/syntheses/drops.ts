import { mean } from "lodash-es";
import { findCauses, type Causes } from "./causes.ts";
import type { Drop } from "./schemas.ts";
import type { SourceEntry } from "./types.ts";

const MIN_PERFORMANCE_DROP = 2;
const MAX_LOW_MENTAL_ENERGY = 2;

export type DetectedDrop = Pick<Drop, "metric" | "value"> & { entry: SourceEntry; causes: Causes };

/** Unrated entries are omitted, not counted as zeros. */
export function listPerformances(entries: SourceEntry[]): number[] {
  return entries.flatMap((entry) => entry.performance ?? []);
}

/** An entry that meets both conditions is one performance drop, with its mental energy as a candidate cause. */
function applyDropRule(entry: SourceEntry, meanPerformance: number): Pick<Drop, "metric" | "value"> | null {
  if (entry.performance !== null && entry.performance <= meanPerformance - MIN_PERFORMANCE_DROP) {
    return { metric: "performance", value: entry.performance };
  }
  if (entry.mentalEnergy <= MAX_LOW_MENTAL_ENERGY) return { metric: "mentalEnergy", value: entry.mentalEnergy };

  return null;
}

/** Returns the drops among a period's `entries`, which are part of `history`. Both are ordered oldest first. */
export function findDrops(entries: SourceEntry[], history: SourceEntry[]): DetectedDrop[] {
  const meanPerformance = mean(listPerformances(entries));

  return entries.flatMap((entry) => {
    const drop = applyDropRule(entry, meanPerformance);
    return drop ? { ...drop, entry, causes: findCauses(entry, drop.metric, history) } : [];
  });
}
