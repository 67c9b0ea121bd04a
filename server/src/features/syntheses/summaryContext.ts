import { groupBy, maxBy, upperFirst } from "lodash-es";
import { parseDate } from "../../clock.ts";
import type { DetectedDrop } from "./drops.ts";
import type { SynthesisPeriod } from "./schemas.ts";
import { formatText, type TextValues } from "./text.ts";
import type { SourceEntry } from "./types.ts";
import wording from "./wording/summary.json" with { type: "json" };

export type SummaryContext = {
  period: SynthesisPeriod;
  endDate: string;
  /** Oldest first. */
  entries: SourceEntry[];
  /** The entries of the equally long period before. */
  previousEntries: SourceEntry[];
  drops: DetectedDrop[];
};

/** The week number selects one of `variants`: consecutive weeks read differently, and a regenerated one the same. */
export function writeSentence(
  { period, endDate }: SummaryContext,
  variants: string[],
  values: TextValues = {},
): string {
  const template = variants[parseDate(endDate).weekNumber % variants.length] ?? "";

  return upperFirst(formatText(template, { period, ...values }));
}

export function spellNumber(count: number): string {
  return wording.numbers[count] ?? String(count);
}

/** A tie goes to the value that occurs first. */
export function findMostFrequent(values: string[]): { value: string; count: number } | undefined {
  const counts = Object.entries(groupBy(values)).map(([value, group]) => ({ value, count: group.length }));

  return maxBy(counts, "count");
}
