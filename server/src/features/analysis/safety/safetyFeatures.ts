import { groupBy, uniq } from "lodash-es";
import { stemmer } from "stemmer";
import type { Token } from "../classifier/tokens.ts";
import concepts from "./data/concepts.json" with { type: "json" };
import { normaliseWords } from "./normaliseWords.ts";

const MAX_SEQUENCE_WORD_DISTANCE = 5;

const CONCEPT_PHRASES = Object.entries(concepts).flatMap(([concept, phrases]) =>
  phrases.split(", ").map((phrase) => ({ name: `#${concept}`, stems: stemWords(normaliseWords(phrase)) })),
);
const CONCEPT_PHRASES_BY_FIRST_STEM = new Map(Object.entries(groupBy(CONCEPT_PHRASES, ({ stems }) => stems[0])));

export function stemWords(words: Token[]): string[] {
  return words.map(({ word }) => stemmer(word));
}

function findConcepts(stems: string[]): { name: string; index: number }[] {
  return stems.flatMap((firstStem, index) =>
    (CONCEPT_PHRASES_BY_FIRST_STEM.get(firstStem) ?? [])
      .filter((phrase) => phrase.stems.every((stem, offset) => stem === stems[index + offset]))
      .map(({ name }) => ({ name, index })),
  );
}

/**
 * Returns the stems and their bigrams, plus concepts ("#absence"), concept pairs ("#absence#desire") and concept
 * sequences ("#desire>#absence"), through which an unseen wording shares features with the training clauses.
 */
export function extractSafetyFeatures(stems: string[]): string[] {
  const bigrams = stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`);

  const matches = findConcepts(stems);
  const names = uniq(matches.map(({ name }) => name)).sort();
  const pairs = names.flatMap((first, index) => names.slice(index + 1).map((second) => first + second));
  const sequences = matches.flatMap((first) =>
    matches
      .filter(({ index }) => index > first.index && index - first.index <= MAX_SEQUENCE_WORD_DISTANCE)
      .map((second) => `${first.name}>${second.name}`),
  );

  return [...stems, ...bigrams, ...names, ...pairs, ...sequences];
}
