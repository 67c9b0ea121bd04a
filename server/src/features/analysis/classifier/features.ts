import { stemmer } from "stemmer";
import { createWordSet, tokenizeText } from "./tokens.ts";

const NEGATION_SCOPE_WORD_COUNT = 4;
const NEGATORS = createWordSet(`
  not no never nothing none nobody neither nor without zero barely hardly cannot
  aint arent cant couldnt didnt doesnt dont hadnt hasnt havent isnt wasnt werent wont wouldnt
`);

export function isNegated(words: string[], index: number): boolean {
  return words.slice(Math.max(0, index - NEGATION_SCOPE_WORD_COUNT), index).some((word) => NEGATORS.has(word));
}

/** Returns the stems, the stem bigrams ("^" and "$" mark the ends of `text`) and the negated stems ("!tire"). */
export function extractFeatures(text: string): string[] {
  const words = tokenizeText(text).map((token) => token.word);
  const stems = words.map((word) => stemmer(word));
  const bigrams = [...stems, "$"].map((stem, index) => `${stems[index - 1] ?? "^"} ${stem}`);
  const negatedStems = stems.filter((_, index) => isNegated(words, index)).map((stem) => `!${stem}`);

  return [...stems, ...bigrams, ...negatedStems];
}
