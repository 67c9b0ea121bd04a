import { addDays } from "../../clock.ts";
import { describeDrop } from "./describeDrop.ts";
import { findDrops } from "./drops.ts";
import { findPatterns } from "./patterns.ts";
import { getStartDate, PERIOD_RULES } from "./periods.ts";
import type { SynthesisContent, SynthesisPeriod } from "./schemas.ts";
import { writeSummary } from "./summary.ts";
import type { SourceEntry } from "./types.ts";

/** `history` holds the entries up to `endDate`, oldest first. Returns null when the period has too few of them. */
export function buildSynthesis(
  period: SynthesisPeriod,
  endDate: string,
  history: SourceEntry[],
): SynthesisContent | null {
  const startDate = getStartDate(period, endDate);
  const entries = history.filter(({ localDate }) => localDate >= startDate);
  if (entries.length < PERIOD_RULES[period].minEntryCount) return null;

  const previousStartDate = getStartDate(period, addDays(startDate, -1));
  const previousEntries = history.filter(({ localDate }) => localDate >= previousStartDate && localDate < startDate);
  const drops = findDrops(entries, history);

  return {
    entryCount: entries.length,
    summary: writeSummary({ period, endDate, entries, previousEntries, drops }),
    drops: drops.map(describeDrop),
    patterns: period === "month" ? findPatterns(history) : [],
  };
}
