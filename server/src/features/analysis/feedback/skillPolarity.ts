import { findTopics } from "../classifier/findTopics.ts";
import { containsAnyPhrase } from "../phrases.ts";
import evaluations from "../wording/evaluations.json" with { type: "json" };
import type { Signal } from "./signal.ts";

/**
 * Returns the athlete's evaluation of the skill named in `clause`. An unambiguous evaluative word takes precedence
 * over the classifier, whose training data has few examples of any one sport's terms.
 */
export function getSkillPolarity(clause: string): Signal["polarity"] {
  if (containsAnyPhrase(clause, evaluations.hypotheticals)) return "neutral";

  const isPositive = containsAnyPhrase(clause, evaluations.positive);
  const isNegative = containsAnyPhrase(clause, evaluations.negative);
  if (isPositive === isNegative) {
    return findTopics(clause).find(({ topic }) => topic === "technique")?.polarity ?? "neutral";
  }

  if (containsAnyPhrase(clause, evaluations.negations)) return isPositive ? "problem" : "neutral";
  return isPositive ? "strength" : "problem";
}
