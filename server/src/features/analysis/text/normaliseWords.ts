import { type Token, tokenizeText } from "./tokens.ts";
import spelling from "./spelling.json" with { type: "json" };

const FILLERS = new Set(spelling.fillers);
const VARIANTS = new Map(Object.entries(spelling.variants));

function isFiller({ word }: Token, index: number, tokens: Token[]): boolean {
  const candidates = [word, `${tokens[index - 1]?.word} ${word}`, `${word} ${tokens[index + 1]?.word}`];
  return candidates.some((candidate) => FILLERS.has(candidate));
}

/**
 * Returns the tokens of `text` in one spelling, without fillers or stammered repetitions.
 * The words of an expanded contraction share the range of the contraction.
 */
export function normaliseWords(text: string): Token[] {
  return tokenizeText(text)
    .filter((token, index, tokens) => !isFiller(token, index, tokens))
    .filter((token, index, tokens) => token.word !== tokens[index - 1]?.word)
    .flatMap((token) => (VARIANTS.get(token.word) ?? token.word).split(" ").map((word) => ({ ...token, word })));
}
