import { maxBy } from "lodash-es";

import type { Skill, SportTerms } from "../../sports/types.ts";
import { containsAnyPhrase, findPhrases } from "../text/phrases.ts";
import vocabulary from "../wording/vocabulary.json" with { type: "json" };

function isAttributedToOthers(text: string, phrase: string): boolean {
  return containsAnyPhrase(
    text,
    vocabulary.thirdPersonPossessives.map((possessive) => `${possessive} ${phrase}`),
  );
}

/** A name such as "putting" or "line" has other meanings, so it counts only as the athlete's or as a subject. */
function listSkillForms({ name, spokenForms }: Skill): string[] {
  return [...spokenForms, `my ${name}`, `our ${name}`, `${name} was`, `${name} were`, `${name} felt`];
}

/** Returns the athlete's own skill in `text`. The longest form wins, so "second serve" is preferred to "serve". */
export function findSkill(text: string, { skills }: SportTerms): Skill | undefined {
  const matches = skills.flatMap((skill) => findPhrases(text, listSkillForms(skill)).map((form) => ({ skill, form })));
  const longestMatch = maxBy(matches, ({ form }) => form.length);

  return longestMatch && !isAttributedToOthers(text, longestMatch.form) ? longestMatch.skill : undefined;
}

/** A sport with a "first set" also has a "third set" and a "last set". */
function expandOrdinals(phase: string): string[] {
  return phase.startsWith("first ") ? vocabulary.ordinals.map((ordinal) => phase.replace("first", ordinal)) : [phase];
}

/** A one-word phase such as "final" or "run" has other meanings, so it needs its preposition. */
function listPhaseForms(phase: string): string[] {
  return /[ -]/.test(phase) ? [phase, phase.replaceAll("-", "")] : [`in the ${phase}`, `on the ${phase}`];
}

export function findPhase(text: string, { phases, skills }: SportTerms): string | undefined {
  return phases
    .filter((phase) => !skills.some(({ name }) => name === phase))
    .flatMap(expandOrdinals)
    .find((phase) => containsAnyPhrase(text, listPhaseForms(phase)));
}

/** Returns a body part only when `text` names exactly one, since the wrong one is worse than none. */
export function findBodyPart(text: string): string | undefined {
  const matches = Object.entries(vocabulary.bodyParts).filter(([, forms]) => containsAnyPhrase(text, forms));

  return matches.length === 1 ? matches[0]?.[0] : undefined;
}
