import { memoize } from "lodash-es";
import { tokenizeText } from "./tokens.ts";

const APOSTROPHE_S_PATTERN = /['’]s\b/gi;

/** Separates the tokens of `text` by single spaces. "Knee's" becomes "knee s", so it matches "knee" and not "knees". */
function joinTokens(text: string): string {
  const words = tokenizeText(text.replace(APOSTROPHE_S_PATTERN, " s")).map(({ word }) => word);

  return ` ${words.join(" ")} `;
}

/** Phrases come from data files and never from users, so the cache is bounded. */
const joinPhraseTokens = memoize(joinTokens);

/** Returns the `phrases` that occur in `text` as whole words. Case and punctuation are ignored. */
export function findPhrases(text: string, phrases: string[]): string[] {
  const joinedText = joinTokens(text);

  return phrases.filter((phrase) => joinedText.includes(joinPhraseTokens(phrase)));
}

export function containsAnyPhrase(text: string, phrases: string[]): boolean {
  return findPhrases(text, phrases).length > 0;
}
