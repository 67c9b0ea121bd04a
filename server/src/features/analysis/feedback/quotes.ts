import { dropRightWhile, dropWhile, truncate, upperFirst } from "lodash-es";

import vocabulary from "../wording/vocabulary.json" with { type: "json" };

const MAX_SUMMARY_LENGTH = 100;

/** Removes the fillers and dangling words at the ends of a clause. The result is a substring of `clause`. */
export function trimQuote(clause: string): string {
  const words = [...clause.matchAll(/[\p{L}\p{N}'’%]+/gu)];
  const keptWords = dropRightWhile(
    dropWhile(words, ([word]) => vocabulary.leadingFillers.includes(word.toLowerCase())),
    ([word]) => vocabulary.trailingFillers.includes(word.toLowerCase()),
  );

  const firstWord = keptWords.at(0);
  const lastWord = keptWords.at(-1);
  return firstWord && lastWord ? clause.slice(firstWord.index, lastWord.index + lastWord[0].length) : clause;
}

export function formatQuoteAsSummary(quote: string): string {
  const sentence = trimQuote(quote).replace(/\s+/g, " ").replace(/\bi\b/g, "I");

  return truncate(`${upperFirst(sentence)}.`, { length: MAX_SUMMARY_LENGTH, separator: " ", omission: "…" });
}
