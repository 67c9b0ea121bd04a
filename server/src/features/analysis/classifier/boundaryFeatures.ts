import { getPartOfSpeech } from "./partsOfSpeech.ts";

type TaggedWord = { word: string; tag: string };

const PADDING: TaggedWord = { word: "", tag: "" };

export function tagWords(words: string[]): TaggedWord[] {
  return words.map((word) => ({ word, tag: getPartOfSpeech(word) }));
}

/** Describes the gap before `words[index]`. Each feature starts with the offset of its first word or tag. */
export function extractBoundaryFeatures(words: TaggedWord[], index: number): string[] {
  const thirdLast = words[index - 3] ?? PADDING;
  const secondLast = words[index - 2] ?? PADDING;
  const last = words[index - 1] ?? PADDING;
  const next = words[index] ?? PADDING;
  const second = words[index + 1] ?? PADDING;
  const third = words[index + 2] ?? PADDING;

  return [
    `-1 ${last.word}`,
    `0 ${next.word}`,
    `1 ${second.word}`,
    `-2 ${secondLast.word} ${last.word}`,
    `-1 ${last.word} ${next.word}`,
    `0 ${next.word} ${second.word}`,
    `-1 ${last.tag} ${next.tag}`,
    `-2 ${secondLast.tag} ${last.tag} ${next.tag}`,
    `-3 ${thirdLast.tag} ${secondLast.tag} ${last.tag}`,
    `0 ${next.word} ${second.tag}`,
    `0 ${next.tag} ${second.tag} ${third.tag}`,
    `1 ${second.tag} ${third.tag}`,
  ];
}
