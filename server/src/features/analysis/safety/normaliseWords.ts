import spelling from "./data/spelling.json" with { type: "json" };

/** Offsets into the transcript; `end` is exclusive. */
export type TextRange = { start: number; end: number };

export type Word = TextRange & { text: string };

const FILLERS = new Set(spelling.fillers);
const VARIANTS = new Map(Object.entries(spelling.variants));
const MULTI_WORD_FILLERS = spelling.fillers.filter((filler) => filler.includes(" "));
const APOSTROPHES = /['’‘ʼ`´]/g;
const TOKEN_PATTERN = new RegExp(`(?:${MULTI_WORD_FILLERS.join("|")})\\b|[a-z0-9]+(?:'[a-z]+)*`, "gi");

/**
 * Returns the words of `text` in lower case and one spelling, without punctuation or fillers.
 * The words of an expanded contraction share the range of the contraction.
 */
export function normaliseWords(text: string): Word[] {
  return [...text.replace(APOSTROPHES, "'").matchAll(TOKEN_PATTERN)].flatMap((match) => {
    const token = match[0].toLowerCase().replaceAll("'", "");
    if (FILLERS.has(token)) return [];

    const range = { start: match.index, end: match.index + match[0].length };
    return (VARIANTS.get(token) ?? token).split(" ").map((word) => ({ text: word, ...range }));
  });
}
