export type Token = {
  /** Lower case and without apostrophes, so "Wasn’t", "wasn't" and "wasnt" are equal. */
  word: string;
  start: number;
  end: number;
};

const TOKEN_PATTERN = /\p{N}+(?:[.,:]\p{N}+)+\p{L}*|[\p{L}\p{M}\p{N}]+(?:['’‘`´][\p{L}]+)*/gu;
const APOSTROPHE_PATTERN = /['’‘`´ʼ]/g;

export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    word: match[0].toLowerCase().replace(APOSTROPHE_PATTERN, ""),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Builds a set from whitespace-separated words in the normal form of `Token.word`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const NEGATORS = createWordSet(`
  not no never nothing none nobody neither nor without zero barely hardly cannot
  aint arent cant couldnt didnt doesnt dont hadnt hasnt havent isnt wasnt werent wont wouldnt
`);
