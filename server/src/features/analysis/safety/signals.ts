import type { TextRange } from "../text/ranges.ts";

/** The ranges in which the phrase rules or the model found each signal. */
export type SafetySignals = Record<"selfHarm" | "borderline" | "medical" | "headImpacts" | "headSymptoms", TextRange[]>;
