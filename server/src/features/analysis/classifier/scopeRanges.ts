import { mapValues } from "lodash-es";
import { normaliseWords } from "../text/normaliseWords.ts";
import { compilePhrases, findPatternRanges } from "../text/phrasePatterns.ts";
import { overlapsAny, type TextRange } from "../text/ranges.ts";
import { createWordSet } from "../text/tokens.ts";
import { containsSentenceEnd } from "./clauses.ts";
import scopePhrases from "./scopePhrases.json" with { type: "json" };

/** A range marks the clauses that it overlaps, and need not cover them. */
type ScopeRanges = {
  /** Not asserted: "people will say I was tired", "it wasn't because of the wind". */
  denied: TextRange[];
  /** Asserted and then called irrelevant: "it rained but that made no difference". */
  dismissed: TextRange[];
  /** Introduced as an opinion or as the past: "mum thinks I'm tired", "last week I was tired". */
  indirect: TextRange[];
  /** Shortly before a contradiction: "but I wasn't", "that's all gone". */
  rebutted: TextRange[];
};

const DENIED_WORD_COUNT = 2;
const INDIRECT_WORD_COUNT = 9;
const REBUTTED_WORD_COUNT = 15;
const CLAUSE_OPENERS = createWordSet("i we it that there my the and but so not at though because what");

const { terms, ...phraseLists } = scopePhrases;
const PATTERNS = mapValues(phraseLists, (phrases) => compilePhrases(phrases, terms));

/** Applies scopePhrases.json to the words of `transcript`, so the result does not depend on clause boundaries. */
export function findScopeRanges(transcript: string): ScopeRanges {
  const words = normaliseWords(transcript);
  const matches = mapValues(PATTERNS, (patterns) => findPatternRanges(words, patterns));

  /** Returns the last word of each of `phrases` and up to `wordCount` further words of its sentence. */
  const listFollowingWords = (phrases: TextRange[], wordCount: number): TextRange[] =>
    phrases.flatMap(({ end }) =>
      words
        .filter((word) => word.end >= end)
        .slice(0, wordCount + 1)
        .filter(({ start }) => !containsSentenceEnd(transcript.slice(end, start))),
    );
  const listPrecedingWords = (phrases: TextRange[], wordCount: number): TextRange[] =>
    phrases.flatMap(({ start }) => words.filter((word) => word.end <= start).slice(-wordCount));

  // A comma ends the denial in "it's not that, I was tired".
  const openingDenials = [...matches.suppositions, ...matches.leadingDenials].filter(
    ({ start, end }) => !/[,.]/.test(transcript.slice(start, end + 1)),
  );
  const subjectDenials = matches.trailingDenials.filter((range) => !overlapsAny(range, matches.dismissals));
  // "And I didn't" contradicts what precedes it, whereas "and I didn't eat" does not.
  const bareRebuttals = matches.bareRebuttals.filter(({ end }) => {
    const nextWord = words.find(({ start }) => start === end + 1);
    return nextWord === undefined || CLAUSE_OPENERS.has(nextWord.word);
  });

  return {
    denied: [...listFollowingWords(openingDenials, DENIED_WORD_COUNT), ...listPrecedingWords(subjectDenials, 1)],
    dismissed: listPrecedingWords(matches.dismissals, 1),
    indirect: listFollowingWords([...matches.reports, ...matches.pastTimes], INDIRECT_WORD_COUNT),
    rebutted: listPrecedingWords([...matches.rebuttals, ...bareRebuttals], REBUTTED_WORD_COUNT),
  };
}
