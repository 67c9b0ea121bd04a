import { uniqBy } from "lodash-es";

import type { Sport } from "../sports/types.ts";
import type { Analysis, AnalysisInput, PastEntry } from "./analyser.ts";
import { parseQuoteEvidence } from "./evidence.ts";
import { containsAnyPhrase } from "./text/phrases.ts";
import prohibitedPhrases from "./wording/prohibitedPhrases.json" with { type: "json" };

export const MIN_SUGGESTION_COUNT = 2;
export const MAX_SUGGESTION_COUNT = 4;
export const MAX_SUGGESTION_LENGTH = 140;
export const MAX_LEARNING_LENGTH = 200;

/** A suggestion of this many previous entries is not repeated while another fits. */
export const RECENT_ENTRY_COUNT = 7;

const INTAKE_OR_WEIGHT_QUANTITY = /\d\s*(?:ml|l|oz|mg|g|kg|lbs?|kcal)\b/i;

export function listRecentSuggestions(history: PastEntry[]): string[] {
  return history.slice(0, RECENT_ENTRY_COUNT).flatMap(({ suggestions }) => suggestions);
}

export function mentionsSport(text: string, { name, terms }: Sport): boolean {
  const skillNames = terms.skills.map((skill) => skill.name);

  return containsAnyPhrase(text, [name, terms.modifier, ...skillNames, ...terms.phases]);
}

/** Detects a diagnosis, a treatment, a supplement, an intake or weight target, or advice to ignore pain. */
export function containsProhibitedAdvice(text: string): boolean {
  return INTAKE_OR_WEIGHT_QUANTITY.test(text) || containsAnyPhrase(text, Object.values(prohibitedPhrases).flat());
}

/** Returns the names of the rules that `analysis` breaks. The names hold no user text, so they can be logged. */
export function findRuleViolations(
  { learning, suggestions, topics }: Analysis,
  { sport, transcript }: AnalysisInput,
): string[] {
  const texts = suggestions.map(({ text }) => text);
  const quotes = [
    ...suggestions.flatMap(({ evidence }) => parseQuoteEvidence(evidence) ?? []),
    ...topics.map(({ quote }) => quote),
  ];

  const ruleResults = {
    suggestion_count: texts.length >= MIN_SUGGESTION_COUNT && texts.length <= MAX_SUGGESTION_COUNT,
    suggestion_length: texts.every((text) => text.length <= MAX_SUGGESTION_LENGTH),
    distinct_suggestions: uniqBy(suggestions, "text").length === texts.length,
    learning_length: learning.length > 0 && learning.length <= MAX_LEARNING_LENGTH,
    sport_reference: texts.every((text) => mentionsSport(text, sport)),
    verbatim_quotes: quotes.every((quote) => quote !== "" && transcript.includes(quote)),
    prohibited_advice: ![learning, ...texts].some(containsProhibitedAdvice),
  };

  return Object.entries(ruleResults).flatMap(([rule, isMet]) => (isMet ? [] : rule));
}
