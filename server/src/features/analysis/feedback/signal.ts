import type { Skill } from "../../sports/types.ts";
import type { AnalysisInput } from "../analyser.ts";
import { containsAnyPhrase } from "../phrases.ts";
import { TOPICS, type Polarity } from "../topics.ts";
import vocabulary from "../wording/vocabulary.json" with { type: "json" };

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

/** `unwell` covers pain, illness and injury. */
export const READINESS_LEVELS = ["active", "resting", "unwell"] as const;

export type FeedbackContext = AnalysisInput & { readiness: (typeof READINESS_LEVELS)[number] };

export function isHealthProblem({ subject, polarity }: Pick<Signal, "subject" | "polarity">): boolean {
  return polarity === "problem" && (subject === "pain" || subject === "illness");
}

export function isPain({ subject, polarity }: Signal): boolean {
  return subject === "pain" && polarity === "problem";
}

export function isLoss({ subject, polarity }: Signal): boolean {
  return subject === "result" && polarity === "problem";
}

/** A recovery entry can come from an injured athlete who does not mention the injury, so it is never `active`. */
export function getReadiness(signals: Signal[], { type, transcript }: AnalysisInput): FeedbackContext["readiness"] {
  if (signals.some(isHealthProblem)) return "unwell";
  if (type !== "recovery") return "active";

  return containsAnyPhrase(transcript, vocabulary.injuryWords) ? "unwell" : "resting";
}
