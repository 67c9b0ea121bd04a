import type { Metrics } from "../../entries/types.ts";
import type { AnalysisInput } from "../analyser.ts";
import { formatRatingEvidence, getBaseline } from "../evidence.ts";
import type { Polarity } from "../topics.ts";
import type { Signal, Subject } from "./signal.ts";

type RatingScale = {
  metric: keyof Metrics;
  subject: Subject;
  midpoint: number;
  /** The distance from `midpoint` at which a value is a strength; negative where lower is better. */
  step: number;
};

const RATING_SCALES: RatingScale[] = [
  { metric: "performance", subject: "performance", midpoint: 6, step: 2 },
  { metric: "sleepHours", subject: "sleep", midpoint: 7.25, step: 1.25 },
  { metric: "sleepQuality", subject: "sleep", midpoint: 3, step: 1 },
  { metric: "soreness", subject: "soreness", midpoint: 2.5, step: -1.5 },
  { metric: "mentalEnergy", subject: "mental_energy", midpoint: 3, step: 1 },
  { metric: "nutrition", subject: "fuelling", midpoint: 3, step: 1 },
];

const BASE_WEIGHTS = { problem: 0.6, strength: 0.1 };
const WEIGHT_PER_STEP = 0.15;

/** `level` is the distance from the scale's midpoint and `change` from the athlete's baseline, both in steps. */
function getPolarity(level: number, change: number): Polarity | null {
  if (level <= -1 || (change <= -1 && level < 0)) return "problem";
  if (level >= 1 || (change >= 1 && level > 0)) return "strength";
  return null;
}

function createRatingSignal({ metric, subject, midpoint, step }: RatingScale, input: AnalysisInput): Signal | null {
  const value = input.metrics[metric];
  if (value === null) return null;

  const level = (value - midpoint) / step;
  const change = (value - (getBaseline(metric, input.history) ?? value)) / step;
  const polarity = getPolarity(level, change);
  if (polarity === null) return null;

  const weight = BASE_WEIGHTS[polarity] + WEIGHT_PER_STEP * Math.abs(1.5 * level + change);
  return { subject, polarity, weight, evidence: formatRatingEvidence(metric, input) };
}

export function collectRatingSignals(input: AnalysisInput): Signal[] {
  return RATING_SCALES.flatMap((scale) => createRatingSignal(scale, input) ?? []);
}

/** Returns two signals that hold for every entry, so that an unremarkable one still gets its feedback. */
export function createDefaultSignals(input: AnalysisInput): [Signal, Signal] {
  const intentionMetric = input.metrics.performance === null ? "mentalEnergy" : "performance";

  return [
    { subject: "intention", polarity: "neutral", weight: 0, evidence: formatRatingEvidence(intentionMetric, input) },
    { subject: "routine", polarity: "neutral", weight: 0, evidence: formatRatingEvidence("soreness", input) },
  ];
}
