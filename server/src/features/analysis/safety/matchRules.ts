import { mapValues } from "lodash-es";
import phrases from "./data/phrases.json" with { type: "json" };
import type { TextRange, Word } from "./normaliseWords.ts";
import { compilePhrases, findPhrases } from "./phraseMatcher.ts";
import { overlapsAny } from "./ranges.ts";

export type SafetySignals = { selfHarm: TextRange[]; borderline: TextRange[]; medical: TextRange[] };

const SELF_HARM_PATTERNS = mapValues(phrases.selfHarm, (list) => compilePhrases(list, phrases.terms));
const MEDICAL_PATTERNS = mapValues(phrases.medical, (list) => compilePhrases(list, phrases.terms));

function findPhrasesOutside(words: Word[], patterns: RegExp[], exceptions: TextRange[]): TextRange[] {
  return findPhrases(words, patterns).filter((range) => !overlapsAny(range, exceptions));
}

function matchMedicalRules(words: Word[]): TextRange[] {
  const exceptions = findPhrases(words, MEDICAL_PATTERNS.exceptions);
  const statements = findPhrasesOutside(words, MEDICAL_PATTERNS.statements, exceptions);
  const impacts = findPhrasesOutside(words, MEDICAL_PATTERNS.headImpacts, exceptions);
  const symptoms = findPhrasesOutside(words, MEDICAL_PATTERNS.headSymptoms, exceptions);

  return impacts.length > 0 && symptoms.length > 0 ? [...statements, ...impacts, ...symptoms] : statements;
}

export function matchRules(words: Word[]): SafetySignals {
  const idioms = findPhrases(words, SELF_HARM_PATTERNS.idioms);
  const mentions = findPhrasesOutside(words, SELF_HARM_PATTERNS.mentions, idioms);

  return {
    selfHarm: findPhrasesOutside(words, SELF_HARM_PATTERNS.statements, [...idioms, ...mentions]),
    borderline: mentions,
    medical: matchMedicalRules(words),
  };
}
