import type { Skill } from "../../sports/types.ts";
import type { AnalysisInput } from "../analyser.ts";
import { isHealthTopic, TOPICS, type Polarity } from "../topics.ts";

/** The classifier's topics, then the subjects that come from ratings, a stated result, or nothing in particular. */
export const SUBJECTS = [...TOPICS, "mental_energy", "performance", "result", "intention", "routine"] as const;

export type Subject = (typeof SUBJECTS)[number];

/** One fact about an entry that feedback can respond to. */
export type Signal = {
  subject: Subject;
  polarity: Polarity | "neutral";
  /** Relevance to the entry: 1 or more for a spoken topic, below `NOTABLE_WEIGHT` for an ordinary rating. */
  weight: number;
  evidence: string;
  /** The athlete's verbatim words; absent for a rating. */
  quote?: string;
  skill?: Skill;
  phase?: string;
  bodyPart?: string;
};

export const NOTABLE_WEIGHT = 0.5;

/** `unwell` covers pain, illness and injury. `uncertain` gets no physical work, and no advice to rest either. */
export const READINESS_LEVELS = ["active", "resting", "uncertain", "unwell"] as const;

export type FeedbackContext = AnalysisInput & { readiness: (typeof READINESS_LEVELS)[number] };

export function isHealthProblem({ subject, polarity }: Signal): boolean {
  return polarity === "problem" && isHealthTopic(subject);
}

export function isPain({ subject, polarity }: Signal): boolean {
  return subject === "pain" && polarity === "problem";
}

export function isLoss({ subject, polarity }: Signal): boolean {
  return subject === "result" && polarity === "problem";
}
