import { groupBy } from "lodash-es";

/** Returns the concepts that have a word or phrase starting at `stems[index]`. */
type ConceptMatcher = (stems: string[], index: number) => string[];

/** Each value of `phrasesByConcept` is a comma-separated list. `stemPhrase` must stem as the matched text is stemmed. */
export function createConceptMatcher(
  phrasesByConcept: Record<string, string>,
  stemPhrase: (phrase: string) => string[],
): ConceptMatcher {
  const phrases = Object.entries(phrasesByConcept).flatMap(([concept, list]) =>
    list.split(", ").map((phrase) => ({ concept, stems: stemPhrase(phrase) })),
  );
  const phrasesByFirstStem = new Map(Object.entries(groupBy(phrases, ({ stems }) => stems[0])));

  return (stems, index) =>
    (phrasesByFirstStem.get(stems[index] ?? "") ?? [])
      .filter((phrase) => phrase.stems.every((stem, offset) => stem === stems[index + offset]))
      .map(({ concept }) => concept);
}
