import adjustPValues from "@stdlib/stats-padjust";
import runTwoSampleTTest from "@stdlib/stats-ttest2";
import { groupBy, mean, sortBy, uniqBy } from "lodash-es";
import { POLARITIES, TOPICS, type Polarity, type Topic } from "../analysis/topics.ts";
import { listPerformances } from "./drops.ts";
import type { Pattern } from "./schemas.ts";
import { formatText, type TextValues } from "./text.ts";
import { WELLBEING_METRICS, type SourceEntry, type WellbeingMetric } from "./types.ts";
import wording from "./wording/patterns.json" with { type: "json" };
import topicWording from "./wording/topics.json" with { type: "json" };

const MIN_ENTRY_COUNT_PER_SIDE = 5;
const MIN_DATE_COUNT_PER_SIDE = 3;
const MAX_PATTERN_COUNT = 3;

/** Half of the 5% limit on false patterns, as a margin for the t-test being approximate on integer ratings. */
const SIGNIFICANCE_LEVEL = 0.025;

/** Athletes use the scales differently, so each is split at several values. Every split counts in the correction. */
const RATING_THRESHOLDS: Record<WellbeingMetric, number[]> = {
  sleepHours: [7, 6, 8],
  sleepQuality: [4, 3],
  soreness: [4, 3],
  nutrition: [4, 3],
  mentalEnergy: [4, 3],
};

/** A way to divide entries into two sides whose performance is compared. */
type Split = {
  factor: string;
  /** Undefined when the entry has no data on the factor and belongs to neither side. */
  matchesEntry: (entry: SourceEntry) => boolean | undefined;
  /** The one-sided hypothesis for the matching entries, so that no pattern can recommend poor sleep or poor eating. */
  alternative: "greater" | "less";
  template: string;
  values: TextValues;
};

type Comparison = { split: Split; matchingEntries: SourceEntry[]; otherEntries: SourceEntry[]; pValue: number };

function createRatingSplit(metric: WellbeingMetric, threshold: number): Split {
  return {
    factor: metric,
    matchesEntry: ({ [metric]: value }) => (value === null ? undefined : value >= threshold),
    alternative: metric === "soreness" ? "less" : "greater",
    template: wording.ratings[metric],
    values: { threshold },
  };
}

function createTopicSplit(topic: Topic, polarity: Polarity): Split {
  return {
    factor: topic,
    matchesEntry: ({ topics }) => topics?.some((mention) => mention.topic === topic && mention.polarity === polarity),
    alternative: polarity === "problem" ? "less" : "greater",
    template: wording.topics[polarity],
    values: { topic: topicWording[topic][polarity] },
  };
}

const SPLITS = [
  ...WELLBEING_METRICS.flatMap((metric) => RATING_THRESHOLDS[metric].map((value) => createRatingSplit(metric, value))),
  ...TOPICS.flatMap((topic) => POLARITIES.map((polarity) => createTopicSplit(topic, polarity))),
];

/** Entries of one date are not independent samples, so each date contributes one value to the test. */
function listDailyMeans(entries: SourceEntry[]): number[] {
  return Object.values(groupBy(entries, "localDate")).map((dayEntries) => mean(listPerformances(dayEntries)));
}

function compareSides(split: Split, ratedEntries: SourceEntry[]): Comparison | null {
  const matchingEntries = ratedEntries.filter((entry) => split.matchesEntry(entry) === true);
  const otherEntries = ratedEntries.filter((entry) => split.matchesEntry(entry) === false);
  if (Math.min(matchingEntries.length, otherEntries.length) < MIN_ENTRY_COUNT_PER_SIDE) return null;

  const matchingMeans = listDailyMeans(matchingEntries);
  const otherMeans = listDailyMeans(otherEntries);
  if (Math.min(matchingMeans.length, otherMeans.length) < MIN_DATE_COUNT_PER_SIDE) return null;

  // Pooled variance: five equal ratings are common, and Welch's test would take their zero variance as certainty.
  const { pValue } = runTwoSampleTTest(matchingMeans, otherMeans, {
    variance: "equal",
    alternative: split.alternative,
  });

  // The statistic is 0/0 when every rating on both sides is the same.
  return { split, matchingEntries, otherEntries, pValue: Number.isNaN(pValue) ? 1 : pValue };
}

function describeSide(entries: SourceEntry[]): string {
  return formatText(wording.side, { mean: mean(listPerformances(entries)).toFixed(1), count: entries.length });
}

function describeComparison({ split, matchingEntries, otherEntries }: Comparison): Pattern {
  const values = { ...split.values, matching: describeSide(matchingEntries), other: describeSide(otherEntries) };

  return { factor: split.factor, text: formatText(split.template, values) };
}

/** Returns the ratings and topics with a significant link to performance after Holm's correction, strongest first. */
export function findPatterns(entries: SourceEntry[]): Pattern[] {
  const ratedEntries = entries.filter(({ performance }) => performance !== null);
  const comparisons = SPLITS.flatMap((split) => compareSides(split, ratedEntries) ?? []);
  if (comparisons.length === 0) return [];

  const pValues = comparisons.map(({ pValue }) => pValue);
  const isSignificant = adjustPValues(pValues, "holm").map((pValue) => pValue <= SIGNIFICANCE_LEVEL);
  const significantComparisons = comparisons.filter((_, index) => isSignificant[index]);

  return uniqBy(sortBy(significantComparisons, "pValue"), ({ split }) => split.factor)
    .slice(0, MAX_PATTERN_COUNT)
    .map(describeComparison);
}
