import type { TextRange } from "../text/ranges.ts";

/** The ranges in which the phrase rules or the model found each signal. */
export type SafetySignals = Record<"selfHarm" | "borderline" | "medical" | "headImpacts" | "headSymptoms", TextRange[]>;

/** The model's signals, with the subsets of `medical`, `headImpacts` and `headSymptoms` that have a high score. */
export type ModelSignals = SafetySignals &
  Record<"strongMedical" | "strongHeadImpacts" | "strongHeadSymptoms", TextRange[]>;

/** The ranges of words that corroborate or contradict a model signal. A cue alone is never a finding. */
export type MedicalCues = Record<
  "redFlags" | "harmlessPhrases" | "collisions" | "headParts" | "headSymptoms",
  TextRange[]
>;
