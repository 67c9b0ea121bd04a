/** Measures how often `findPatterns` finds a planted effect, and how often it reports one in random ratings. */
import { clamp, range } from "lodash-es";
import seedrandom from "seedrandom";
import { probit } from "simple-statistics";
import { addDays } from "../src/clock.ts";
import { TOPICS, type TopicMention } from "../src/features/analysis/topics.ts";
import { findPatterns } from "../src/features/syntheses/patterns.ts";
import type { SourceEntry } from "../src/features/syntheses/types.ts";

const ATHLETE_COUNT = 500;
const ENTRY_COUNT = 60;
const EFFECT_SIZE = 2;
const PERFORMANCE_MEAN = 7;
const PERFORMANCE_STANDARD_DEVIATION = 1.2;
const PROBLEM_PROBABILITY = 0.25;
const STRENGTH_PROBABILITY = 0.1;
const MIN_DETECTION_RATE = 0.9;
const MAX_FALSE_PATTERN_RATE = 0.05;

/** The condition under which each planted factor lowers performance by `EFFECT_SIZE`. */
const PLANTED_EFFECTS: Record<string, (entry: SourceEntry) => boolean> = {
  sleepHours: ({ sleepHours }) => sleepHours !== null && sleepHours < 7,
  sleepQuality: ({ sleepQuality }) => sleepQuality <= 2,
  soreness: ({ soreness }) => soreness >= 4,
  nutrition: ({ nutrition }) => nutrition <= 2,
  mentalEnergy: ({ mentalEnergy }) => mentalEnergy <= 2,
  nerves: ({ topics }) => (topics ?? []).some(({ topic, polarity }) => topic === "nerves" && polarity === "problem"),
};

const DATES = range(ENTRY_COUNT).map((dayIndex) => addDays("2027-01-01", dayIndex));

const sampleUniform = seedrandom("pattern-simulation");

function sampleNormal(mean: number, standardDeviation: number): number {
  return mean + standardDeviation * probit(sampleUniform());
}

function sampleRating(): number {
  return 1 + Math.floor(sampleUniform() * 5);
}

function sampleTopics(): TopicMention[] {
  return TOPICS.flatMap((topic): TopicMention[] => {
    const sample = sampleUniform();
    if (sample >= PROBLEM_PROBABILITY + STRENGTH_PROBABILITY) return [];

    return [{ topic, polarity: sample < PROBLEM_PROBABILITY ? "problem" : "strength", quote: "" }];
  });
}

function simulateJournal(isAffected: (entry: SourceEntry) => boolean): SourceEntry[] {
  return DATES.map((localDate) => {
    const entry: SourceEntry = {
      id: localDate,
      localDate,
      type: "training",
      sportId: "tennis",
      sleepHours: Math.round(sampleNormal(7.25, 1) * 2) / 2,
      sleepQuality: sampleRating(),
      soreness: sampleRating(),
      nutrition: sampleRating(),
      mentalEnergy: sampleRating(),
      performance: null,
      topics: sampleTopics(),
    };
    const mean = isAffected(entry) ? PERFORMANCE_MEAN - EFFECT_SIZE : PERFORMANCE_MEAN;

    return { ...entry, performance: clamp(Math.round(sampleNormal(mean, PERFORMANCE_STANDARD_DEVIATION)), 1, 10) };
  });
}

function measureRate(runTrial: () => boolean): number {
  return range(ATHLETE_COUNT).filter(runTrial).length / ATHLETE_COUNT;
}

function reportRate(label: string, rate: number, meetsTarget: boolean): void {
  console.log(`${label.padEnd(40)}${(100 * rate).toFixed(1).padStart(6)}%  ${meetsTarget ? "meets" : "MISSES"} target`);
  if (!meetsTarget) process.exitCode = 1;
}

console.log(`${ATHLETE_COUNT} simulated athletes per row, ${ENTRY_COUNT} entries each`);

for (const [factor, isAffected] of Object.entries(PLANTED_EFFECTS)) {
  const rate = measureRate(() =>
    findPatterns(simulateJournal(isAffected)).some((pattern) => pattern.factor === factor),
  );
  reportRate(`${EFFECT_SIZE}-point effect of ${factor} found`, rate, rate >= MIN_DETECTION_RATE);
}

const falsePatternRate = measureRate(() => findPatterns(simulateJournal(() => false)).length > 0);
reportRate("Any pattern shown for random ratings", falsePatternRate, falsePatternRate <= MAX_FALSE_PATTERN_RATE);
