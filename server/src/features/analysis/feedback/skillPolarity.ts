import { findTopics } from "../classifier/findTopics.ts";
import { containsAnyPhrase } from "../text/phrases.ts";
import { NEGATORS } from "../text/tokens.ts";
import evaluations from "../wording/evaluations.json" with { type: "json" };
import type { Signal } from "./signal.ts";

/** Above the classifier's threshold for a strength, because a clause has no context here and "neutral" is a safe answer. */
const MIN_CLAUSE_SCORE = 0.6;

const NEGATIONS = [...NEGATORS, ...evaluations.negations];

/**
 * Returns the athlete's evaluation of the skill named in `clause`. An unambiguous evaluative word takes precedence
 * over the classifier, whose training data has few examples of any one sport's terms.
 */
export function getSkillPolarity(clause: string): Signal["polarity"] {
  if (containsAnyPhrase(clause, evaluations.hypotheticals)) return "neutral";

  const isPositive = containsAnyPhrase(clause, evaluations.positive);
  const isNegative = containsAnyPhrase(clause, evaluations.negative);
  if (isPositive === isNegative) {
    const mention = findTopics(clause).find(({ topic, score }) => topic === "technique" && score >= MIN_CLAUSE_SCORE);
    return mention?.polarity ?? "neutral";
  }

  if (containsAnyPhrase(clause, NEGATIONS)) return isPositive ? "problem" : "neutral";
  return isPositive ? "strength" : "problem";
}
