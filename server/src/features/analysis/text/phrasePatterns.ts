import type { Token } from "./tokens.ts";
import { normaliseWords } from "./normaliseWords.ts";
import type { TextRange } from "./ranges.ts";

const MAX_GAP_WORD_COUNT = 4;
const OPERATORS = new Map([
  ["(", "(?:"],
  ["|", "|"],
  [")", ")"],
  ["[", "(?:"],
  ["]", ")?"],
  ["...", `(?:\\w+ ){0,${MAX_GAP_WORD_COUNT}}?`],
]);
const PHRASE_TOKEN_PATTERN = /\.{3}|[()[\]|]|\{\w+\}|[\w']+\*?/g;

function joinWords(words: Token[]): string {
  return words.map(({ word }) => `${word} `).join("");
}

function translatePhrase(phrase: string, terms: Record<string, string>): string {
  const sources = [...phrase.matchAll(PHRASE_TOKEN_PATTERN)].map(([token]) => {
    if (token.endsWith("*")) return `${token.slice(0, -1)}\\w* `;
    if (!token.startsWith("{")) return OPERATORS.get(token) ?? joinWords(normaliseWords(token));

    const term = terms[token.slice(1, -1)];
    if (term === undefined) throw new Error(`phrase "${phrase}" uses undefined term ${token}`);
    return translatePhrase(term, terms);
  });

  return `(?:${sources.join("")})`;
}

/**
 * Compiles phrases for `findPatternRanges`. `(a|b)` is a choice, `[a|b]` an optional choice, `cut*` any word with that
 * prefix, `...` a gap of up to `MAX_GAP_WORD_COUNT` words, and `{name}` an entry of `terms`.
 */
export function compilePhrases(phrases: string[], terms: Record<string, string>): RegExp[] {
  return phrases.map((phrase) => new RegExp(`\\b${translatePhrase(phrase, terms)}`, "g"));
}

/** Returns the transcript range of every match of `patterns` in `words`. */
export function findPatternRanges(words: Token[], patterns: RegExp[]): TextRange[] {
  const text = joinWords(words);
  const wordByOffset = words.flatMap((token) => Array<Token>(token.word.length + 1).fill(token));

  return patterns
    .flatMap((pattern) => [...text.matchAll(pattern)])
    .flatMap((match) => {
      const firstWord = wordByOffset[match.index];
      const lastWord = wordByOffset[match.index + match[0].length - 1];
      return firstWord && lastWord ? [{ start: firstWord.start, end: lastWord.end }] : [];
    });
}
