import { uniq } from "lodash-es";
import { stemmer } from "stemmer";
import { createConceptMatcher } from "../text/concepts.ts";
import { normaliseWords } from "../text/normaliseWords.ts";
import type { Token } from "../text/tokens.ts";
import concepts from "./data/concepts.json" with { type: "json" };

const MAX_SEQUENCE_WORD_DISTANCE = 5;

const findConcepts = createConceptMatcher(concepts, (phrase) => stemWords(normaliseWords(phrase)));

export function stemWords(words: Token[]): string[] {
  return words.map(({ word }) => stemmer(word));
}

/**
 * Returns the stems and their bigrams, plus concepts ("#absence"), concept pairs ("#absence#desire") and concept
 * sequences ("#desire>#absence"), through which an unseen wording shares features with the training clauses.
 */
export function extractSafetyFeatures(stems: string[]): string[] {
  const bigrams = stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`);

  const matches = stems.flatMap((_, index) =>
    findConcepts(stems, index).map((concept) => ({ name: `#${concept}`, index })),
  );
  const names = uniq(matches.map(({ name }) => name)).sort();
  const pairs = names.flatMap((first, index) => names.slice(index + 1).map((second) => first + second));
  const sequences = matches.flatMap((first) =>
    matches
      .filter(({ index }) => index > first.index && index - first.index <= MAX_SEQUENCE_WORD_DISTANCE)
      .map((second) => `${first.name}>${second.name}`),
  );

  return [...stems, ...bigrams, ...names, ...pairs, ...sequences];
}
