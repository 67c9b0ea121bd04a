import { memoize } from "lodash-es";

/** Lowercases `text` and separates its words by single spaces, so "Tie-break" equals a recogniser's "tie break". */
function normaliseWords(text: string): string {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

  return ` ${words.join(" ")} `;
}

/** Phrases come from data files and never from users, so the cache is bounded. */
const normalisePhrase = memoize(normaliseWords);

/** Returns the `phrases` that occur in `text` as whole words. Case and punctuation are ignored. */
export function findPhrases(text: string, phrases: string[]): string[] {
  const normalisedText = normaliseWords(text);

  return phrases.filter((phrase) => normalisedText.includes(normalisePhrase(phrase)));
}

export function containsAnyPhrase(text: string, phrases: string[]): boolean {
  return findPhrases(text, phrases).length > 0;
}
