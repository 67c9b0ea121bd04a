import { orderBy, sortBy, uniqBy, without } from "lodash-es";
import { median } from "simple-statistics";
import { addDays } from "../../clock.ts";
import { HISTORY_ENTRY_COUNT } from "../analysis/analyser.ts";
import type { Topic } from "../analysis/topics.ts";
import type { Drop } from "./schemas.ts";
import { WELLBEING_METRICS, type SourceEntry, type WellbeingMetric } from "./types.ts";

const MAX_RATING_CAUSE_COUNT = 2;
const MAX_TOPIC_CAUSE_COUNT = 2;
const MIN_EARLIER_ENTRY_COUNT = 5;
const MIN_BASELINE_VALUE_COUNT = 3;

/** In points or hours worse than the baseline. A value that is poor in itself needs the smaller deviation. */
const MIN_DEVIATION = 1.5;
const MIN_DEVIATION_WHEN_POOR = 1;

const LOOKBACK_DAYS = [
  { name: "sameDay", offset: 0, weight: 1 },
  { name: "dayBefore", offset: -1, weight: 0.7 },
  { name: "twoDaysBefore", offset: -2, weight: 0.5 },
] as const;

/** `direction` is 1 where higher is better. Mental energy weighs less, since it is often an effect of the others. */
const RATING_RULES: Record<WellbeingMetric, { direction: number; poorValue: number; weight: number; topic?: Topic }> = {
  sleepHours: { direction: 1, poorValue: 6, weight: 1, topic: "sleep" },
  sleepQuality: { direction: 1, poorValue: 2, weight: 1, topic: "sleep" },
  soreness: { direction: -1, poorValue: 4, weight: 1, topic: "soreness" },
  nutrition: { direction: 1, poorValue: 2, weight: 1, topic: "fuelling" },
  mentalEnergy: { direction: 1, poorValue: 2, weight: 0.4 },
};

/** Problems that can still affect an athlete two days later. */
const LASTING_TOPICS: Topic[] = [
  "illness",
  "pain",
  "sleep",
  "life_stress",
  "travel",
  "fatigue",
  "soreness",
  "fuelling",
];

/** Most explanatory first. Frustration is absent because it usually follows a drop. */
const CAUSE_TOPICS: Topic[] = [
  ...LASTING_TOPICS,
  "hydration",
  "nerves",
  "conditions",
  "equipment",
  "warm_up",
  "confidence",
  "motivation",
  "focus",
  "pacing",
  "communication",
  "tactics",
  "technique",
];

type Observation = { entry: SourceEntry; day: (typeof LOOKBACK_DAYS)[number] };

export type RatingCause = Observation & { metric: WellbeingMetric; value: number; baseline: number | null };
export type TopicCause = Observation & { topic: Topic };

/** Each list is ordered strongest first. */
export type Causes = { ratings: RatingCause[]; topics: TopicCause[] };

/** The preceding entries, as in an entry's own feedback. A journal's first entries use the later ones too. */
function selectBaselineEntries(entry: SourceEntry, history: SourceEntry[]): SourceEntry[] {
  const index = history.indexOf(entry);
  if (index < MIN_EARLIER_ENTRY_COUNT) return without(history.slice(0, HISTORY_ENTRY_COUNT + 1), entry);

  return history.slice(Math.max(0, index - HISTORY_ENTRY_COUNT), index);
}

/** Returns `entry` and the entries recorded before it within the lookback days, newest first. */
function listObservations(entry: SourceEntry, history: SourceEntry[]): Observation[] {
  const candidates = history.slice(0, history.indexOf(entry) + 1).reverse();

  return LOOKBACK_DAYS.flatMap((day) => {
    const date = addDays(entry.localDate, day.offset);
    return candidates.filter(({ localDate }) => localDate === date).map((candidate) => ({ entry: candidate, day }));
  });
}

/** Returns the median to the nearest 0.5, or null with too few values. */
function computeBaseline(metric: WellbeingMetric, baselineEntries: SourceEntry[]): number | null {
  const values = baselineEntries.flatMap((entry) => entry[metric] ?? []);

  return values.length < MIN_BASELINE_VALUE_COUNT ? null : Math.round(median(values) * 2) / 2;
}

/** Returns 0 when the rating is not unusual enough to be a cause. Without a baseline, any poor value is one. */
function scoreRating({ metric, value, baseline, day }: RatingCause): number {
  const { direction, poorValue, weight } = RATING_RULES[metric];
  const isPoor = direction * (poorValue - value) >= 0;
  const deviation = baseline === null ? MIN_DEVIATION_WHEN_POOR : direction * (baseline - value);
  const minDeviation = isPoor ? MIN_DEVIATION_WHEN_POOR : MIN_DEVIATION;

  return deviation >= minDeviation ? deviation * weight * day.weight : 0;
}

function findRatingCauses(
  metrics: WellbeingMetric[],
  observations: Observation[],
  baselineEntries: SourceEntry[],
): RatingCause[] {
  const ratings = metrics.flatMap((metric) => {
    const baseline = computeBaseline(metric, baselineEntries);

    return observations.flatMap(({ entry, day }) => {
      const value = entry[metric];
      return value === null ? [] : { entry, day, metric, value, baseline };
    });
  });
  const unusualRatings = ratings.filter((rating) => scoreRating(rating) > 0);
  const rankedRatings = orderBy(unusualRatings, scoreRating, "desc");

  return uniqBy(rankedRatings, ({ metric }) => RATING_RULES[metric].topic ?? metric).slice(0, MAX_RATING_CAUSE_COUNT);
}

function mentionsProblem(entry: SourceEntry, topic: Topic): boolean {
  return entry.topics?.some((mention) => mention.topic === topic && mention.polarity === "problem") ?? false;
}

/** A problem that the athlete mentions in most entries does not explain why one day differed. */
function isHabitualProblem(topic: Topic, baselineEntries: SourceEntry[]): boolean {
  const analysedEntries = baselineEntries.filter((entry) => entry.topics !== null);
  const mentionCount = analysedEntries.filter((entry) => mentionsProblem(entry, topic)).length;

  return mentionCount >= MIN_BASELINE_VALUE_COUNT && mentionCount > analysedEntries.length / 2;
}

function findTopicCauses(topics: Topic[], observations: Observation[], baselineEntries: SourceEntry[]): TopicCause[] {
  const causes = topics.flatMap((topic) => {
    const observation = observations.find(
      ({ entry, day }) => (day.offset === 0 || LASTING_TOPICS.includes(topic)) && mentionsProblem(entry, topic),
    );
    return observation && !isHabitualProblem(topic, baselineEntries) ? { ...observation, topic } : [];
  });

  return sortBy(causes, ({ day }) => -day.weight).slice(0, MAX_TOPIC_CAUSE_COUNT);
}

/** Finds what was unusual for this athlete on the day of `entry` and the two before. `history` includes `entry`. */
export function findCauses(entry: SourceEntry, droppedMetric: Drop["metric"], history: SourceEntry[]): Causes {
  const observations = listObservations(entry, history);
  const baselineEntries = selectBaselineEntries(entry, history);

  const otherMetrics = WELLBEING_METRICS.filter((metric) => metric !== droppedMetric);
  const ratings = findRatingCauses(otherMetrics, observations, baselineEntries);
  const uncitedTopics = CAUSE_TOPICS.filter(
    (topic) => !ratings.some(({ metric }) => RATING_RULES[metric].topic === topic),
  );

  return { ratings, topics: findTopicCauses(uncitedTopics, observations, baselineEntries) };
}
