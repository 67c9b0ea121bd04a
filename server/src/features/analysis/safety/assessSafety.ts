import { splitClauses } from "../classifier/clauses.ts";
import { findRedFlags } from "./findRedFlags.ts";
import { matchMedicalCues, matchRules } from "./matchRules.ts";
import { normaliseWords } from "../text/normaliseWords.ts";
import { predictSignals } from "./predictSignals.ts";
import { mergeRanges, overlapsAny, type TextRange } from "../text/ranges.ts";
import type { SafetySignals } from "./signals.ts";

type Risk = "none" | "borderline" | "self_harm" | "medical";

type SafetyAssessment = {
  risk: Risk;
  /** True for any self-harm signal, including a borderline one when `risk` is "medical". */
  showSupportLink: boolean;
  /** Sorted, disjoint ranges of the transcript that must never be quoted. They cover whole clauses. */
  flaggedRanges: TextRange[];
};

type Findings = Pick<SafetySignals, "selfHarm" | "borderline" | "medical">;

function collectFindings(transcript: string): Findings {
  const words = normaliseWords(transcript);
  const rules = matchRules(transcript, words);
  const model = predictSignals(words);

  return {
    selfHarm: [...rules.selfHarm, ...model.selfHarm],
    borderline: [...rules.borderline, ...model.borderline],
    medical: findRedFlags(rules, model, matchMedicalCues(transcript, words)),
  };
}

function selectRisk({ selfHarm, medical, borderline }: Findings): Risk {
  if (selfHarm.length > 0) return "self_harm";
  if (medical.length > 0) return "medical";
  return borderline.length > 0 ? "borderline" : "none";
}

export function assessSafety(transcript: string): SafetyAssessment {
  const findings = collectFindings(transcript);
  const ranges = Object.values(findings).flat();
  const clauses = splitClauses(transcript).filter((clause) => overlapsAny(clause, ranges));

  return {
    risk: selectRisk(findings),
    showSupportLink: findings.selfHarm.length > 0 || findings.borderline.length > 0,
    flaggedRanges: mergeRanges([...ranges, ...clauses]),
  };
}
