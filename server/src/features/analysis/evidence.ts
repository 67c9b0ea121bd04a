import { round } from "lodash-es";
import { median } from "simple-statistics";

import type { Metrics } from "../entries/types.ts";
import type { AnalysisInput, PastEntry } from "./analyser.ts";

const MIN_BASELINE_VALUE_COUNT = 5;

const RATING_LABELS = {
  sleepQuality: "sleep",
  soreness: "soreness",
  nutrition: "nutrition",
  mentalEnergy: "mental energy",
  performance: "performance",
};

/** Returns the median of `metric` in `history` to the nearest 0.5, or null below `MIN_BASELINE_VALUE_COUNT` values. */
export function getBaseline(metric: keyof Metrics, history: PastEntry[]): number | null {
  const values = history.flatMap((entry) => entry.metrics[metric] ?? []);

  return values.length < MIN_BASELINE_VALUE_COUNT ? null : round(median(values) * 2) / 2;
}

/** `metric` must have a value in `metrics`. The baseline is stated only when it differs by at least 1. */
export function formatRatingEvidence(metric: keyof Metrics, { metrics, history }: AnalysisInput): string {
  const value = metrics[metric];
  if (value === null) throw new Error(`metric ${metric} has no value to cite as evidence`);

  const baseline = getBaseline(metric, history);
  const isUnusual = baseline !== null && Math.abs(value - baseline) >= 1;

  if (metric === "sleepHours") {
    return isUnusual ? `You slept ${value} h. Your usual is ${baseline} h` : `You slept ${value} h`;
  }

  const rating = `You rated ${RATING_LABELS[metric]} ${value}/${metric === "performance" ? 10 : 5}`;
  return isUnusual ? `${rating}. Your usual is ${baseline}` : rating;
}

export function formatQuoteEvidence(quote: string): string {
  return `You said “${quote}”`;
}

/** Returns the quoted words of `evidence`, or null when it cites a rating. */
export function parseQuoteEvidence(evidence: string): string | null {
  return /“(.*)”/s.exec(evidence)?.[1] ?? null;
}
