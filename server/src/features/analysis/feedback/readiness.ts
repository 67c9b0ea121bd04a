import type { AnalysisInput } from "../analyser.ts";
import { hasPossibleHealthProblem } from "../classifier/findTopics.ts";
import { containsAnyPhrase } from "../text/phrases.ts";
import vocabulary from "../wording/vocabulary.json" with { type: "json" };
import { type FeedbackContext, isHealthProblem, type Signal } from "./signal.ts";

/** A recovery entry can come from an injured athlete who does not mention the injury, so it is never `active`. */
export function getReadiness(
  signals: Signal[],
  { type, transcript, withheld }: AnalysisInput,
): FeedbackContext["readiness"] {
  if (signals.some(isHealthProblem)) return "unwell";
  if (type === "recovery" && containsAnyPhrase(transcript, vocabulary.injuryWords)) return "unwell";
  if (withheld || hasPossibleHealthProblem(transcript)) return "uncertain";

  return type === "recovery" ? "resting" : "active";
}
