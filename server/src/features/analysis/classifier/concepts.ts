import { groupBy } from "lodash-es";
import { stemmer } from "stemmer";
import concepts from "./concepts.json" with { type: "json" };

const PHRASES = Object.entries(concepts).flatMap(([concept, phrases]) =>
  phrases.split(", ").map((phrase) => ({ concept, stems: phrase.split(" ").map((word) => stemmer(word)) })),
);
const PHRASES_BY_FIRST_STEM = new Map(Object.entries(groupBy(PHRASES, ({ stems }) => stems[0])));

/** Returns the concepts of concepts.json that have a word or phrase starting at `stems[index]`. */
export function findConcepts(stems: string[], index: number): string[] {
  return (PHRASES_BY_FIRST_STEM.get(stems[index] ?? "") ?? [])
    .filter((phrase) => phrase.stems.every((stem, offset) => stem === stems[index + offset]))
    .map(({ concept }) => concept);
}
