import { containsAnyPhrase } from "../text/phrases.ts";
import { NEGATORS } from "../text/tokens.ts";
import type { HealthTopic } from "../topics.ts";
import vocabulary from "../wording/vocabulary.json" with { type: "json" };

const BODY_PART_FORMS = Object.values(vocabulary.bodyParts).flat();
const EXCLUSIONS = [...NEGATORS, ...vocabulary.healthExclusions];

/** Finds plainly stated pain or illness by word list, so that it does not depend on the model. */
export function findStatedHealthTopic(clause: string): HealthTopic | null {
  if (containsAnyPhrase(clause, EXCLUSIONS)) return null;
  if (containsAnyPhrase(clause, vocabulary.painWords) && containsAnyPhrase(clause, BODY_PART_FORMS)) return "pain";

  return containsAnyPhrase(clause, vocabulary.illnessPhrases) ? "illness" : null;
}
