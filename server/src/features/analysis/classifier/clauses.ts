import { maxBy } from "lodash-es";
import type { TextRange } from "../text/ranges.ts";
import { createWordSet, type Token, tokenizeText } from "../text/tokens.ts";
import boundaryModel from "./boundaries.model.json" with { type: "json" };
import { extractBoundaryFeatures, tagWords } from "./boundaryFeatures.ts";
import { createPredictor } from "./linearModel.ts";

/** `text` equals `transcript.slice(start, end)`. */
export type Clause = TextRange & { text: string };

/** The gap before the token at `index`. */
type Gap = { index: number; hasComma: boolean; score: number };

export const MAX_CLAUSE_LENGTH = 90;

const MIN_CLAUSE_WORD_COUNT = 3;
const MIN_CLAUSE_WORD_COUNT_AT_COMMA = 2;
const MIN_BOUNDARY_SCORE = 0.7;
const COMMA_BONUS = 0.6;
const SENTENCE_END_PATTERN = /[.;:!?…—–\n()]|\s-+\s/;

const DENIAL_FIRST_WORDS = createWordSet("not isnt wasnt dont didnt cant wouldnt");
const DENIAL_SECOND_WORDS = createWordSet("that like because think say");

const predictBoundary = createPredictor(boundaryModel);

export function containsSentenceEnd(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text);
}

function tokenizeSentences(transcript: string): Token[][] {
  const sentences: Token[][] = [];
  let previousEnd: number | undefined;

  for (const token of tokenizeText(transcript)) {
    if (previousEnd === undefined || containsSentenceEnd(transcript.slice(previousEnd, token.start))) {
      sentences.push([]);
    }
    sentences.at(-1)?.push(token);
    previousEnd = token.end;
  }

  return sentences;
}

/** A split after "it wasn't that" or "I don't think" would turn the denied statement into an asserted one. */
function followsDenial(words: string[], index: number): boolean {
  return DENIAL_FIRST_WORDS.has(words[index - 2] ?? "") && DENIAL_SECOND_WORDS.has(words[index - 1] ?? "");
}

function scoreGaps(sentence: Token[], transcript: string): Gap[] {
  const words = sentence.map((token) => token.word);
  const taggedWords = tagWords(words);

  return sentence.map((token, index) => {
    const hasComma = transcript.slice(sentence[index - 1]?.end ?? token.start, token.start).includes(",");
    if (!hasComma && followsDenial(words, index)) return { index, hasComma, score: 0 };

    const probability = predictBoundary(extractBoundaryFeatures(taggedWords, index)).get("boundary") ?? 0;
    return { index, hasComma, score: hasComma ? probability + COMMA_BONUS : probability };
  });
}

function findBestGap(gaps: Gap[], startIndex: number, endIndex: number): Gap | undefined {
  const candidates = gaps.slice(startIndex, endIndex).filter(({ index, hasComma }) => {
    const minWordCount = hasComma ? MIN_CLAUSE_WORD_COUNT_AT_COMMA : MIN_CLAUSE_WORD_COUNT;
    return index - startIndex >= minWordCount && endIndex - index >= minWordCount;
  });

  return maxBy(candidates, (gap) => gap.score);
}

function createClause(tokens: Token[], transcript: string): Clause {
  const start = tokens[0]?.start ?? 0;
  const end = tokens.at(-1)?.end ?? 0;

  return { text: transcript.slice(start, end), start, end };
}

/** Splits recursively at the best gap, while that gap is a likely boundary or the text exceeds MAX_CLAUSE_LENGTH. */
function splitSentence(sentence: Token[], transcript: string): Clause[] {
  const gaps = scoreGaps(sentence, transcript);

  function splitRange(startIndex: number, endIndex: number): Clause[] {
    const clause = createClause(sentence.slice(startIndex, endIndex), transcript);
    const gap = findBestGap(gaps, startIndex, endIndex);
    if (!gap || (gap.score < MIN_BOUNDARY_SCORE && clause.text.length <= MAX_CLAUSE_LENGTH)) return [clause];

    return [...splitRange(startIndex, gap.index), ...splitRange(gap.index, endIndex)];
  }

  return splitRange(0, sentence.length);
}

/** Splits at sentence punctuation and at predicted boundaries, so unpunctuated text is split too. No word is dropped. */
export function splitClauses(transcript: string): Clause[] {
  return tokenizeSentences(transcript).flatMap((sentence) => splitSentence(sentence, transcript));
}
