import { chunk } from "lodash-es";
import { createWordSet, type Token, tokenizeText } from "./tokens.ts";

/** `text` equals `transcript.slice(start, end)`. */
export type Clause = { text: string; start: number; end: number };

const MAX_CLAUSE_WORD_COUNT = 16;
const PUNCTUATION_PATTERN = /[.,;:!?…—–\n]/;
const CONJUNCTIONS = createWordSet("but because although whereas");

export function splitClauses(transcript: string): Clause[] {
  const groups: Token[][] = [[]];
  let previousEnd = 0;
  for (const token of tokenizeText(transcript)) {
    if (CONJUNCTIONS.has(token.word) || PUNCTUATION_PATTERN.test(transcript.slice(previousEnd, token.start))) {
      groups.push([]);
    }
    groups.at(-1)?.push(token);
    previousEnd = token.end;
  }

  return groups
    .flatMap((tokens) => chunk(tokens, MAX_CLAUSE_WORD_COUNT))
    .map((tokens) => {
      const start = tokens[0]?.start ?? 0;
      const end = tokens.at(-1)?.end ?? 0;
      return { text: transcript.slice(start, end), start, end };
    });
}
