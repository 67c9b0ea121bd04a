import { matchRules, type SafetySignals } from "./matchRules.ts";
import { normaliseWords, type TextRange } from "./normaliseWords.ts";
import { mergeRanges } from "./ranges.ts";

export type SafetyAssessment = {
  risk: "none" | "borderline" | "self_harm" | "medical";
  /** True for any self-harm signal, including a borderline one when `risk` is "medical". */
  showSupportLink: boolean;
  /** Sorted, disjoint ranges of the transcript that must never be quoted. */
  flaggedRanges: TextRange[];
};

function selectRisk({ selfHarm, medical, borderline }: SafetySignals): SafetyAssessment["risk"] {
  if (selfHarm.length > 0) return "self_harm";
  if (medical.length > 0) return "medical";
  return borderline.length > 0 ? "borderline" : "none";
}

export function assessSafety(transcript: string): SafetyAssessment {
  const signals = matchRules(normaliseWords(transcript));

  return {
    risk: selectRisk(signals),
    showSupportLink: signals.selfHarm.length > 0 || signals.borderline.length > 0,
    flaggedRanges: mergeRanges(Object.values(signals).flat()),
  };
}
