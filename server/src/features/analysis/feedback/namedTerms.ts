import { maxBy } from "lodash-es";

import type { Skill, SportTerms } from "../../sports/types.ts";
import { containsAnyPhrase, findPhrases } from "../phrases.ts";
import vocabulary from "../wording/vocabulary.json" with { type: "json" };

function isAttributedToOthers(text: string, phrase: string): boolean {
  return containsAnyPhrase(
    text,
    vocabulary.thirdPersonPossessives.map((possessive) => `${possessive} ${phrase}`),
  );
}

/** Returns the athlete's own skill in `text`. The longest form wins, so "second serve" is preferred to "serve". */
export function findSkill(text: string, { skills }: SportTerms): Skill | undefined {
  const matches = skills.flatMap((skill) =>
    findPhrases(text, [skill.name, ...skill.spokenForms]).map((form) => ({ skill, form })),
  );
  const longestMatch = maxBy(matches, ({ form }) => form.length);

  return longestMatch && !isAttributedToOthers(text, longestMatch.form) ? longestMatch.skill : undefined;
}

/** Returns a body part only when `text` names exactly one, since the wrong one is worse than none. */
export function findBodyPart(text: string): string | undefined {
  const matches = Object.entries(vocabulary.bodyParts).filter(([, forms]) => containsAnyPhrase(text, forms));

  return matches.length === 1 ? matches[0]?.[0] : undefined;
}
