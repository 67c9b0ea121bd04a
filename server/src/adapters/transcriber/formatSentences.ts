import { upperFirst } from "lodash-es";
import wordLists from "./wordLists.json" with { type: "json" };

/** What Vosk hears in breath, wind and handling noise. */
const NOISE_WORDS = new Set(wordLists.noiseWords);

/** A pause after one of these is a hesitation. A full stop there can reverse the meaning: "I didn't. Sleep well." */
const CONTINUATION_WORDS = new Set(wordLists.continuationWords);

const CAPITALIZED_WORDS = new Set(wordLists.capitalizedWords);

function groupIntoSentences(utterances: string[]): string[][] {
  const sentences: string[][] = [];

  for (const utterance of utterances) {
    const words = utterance.split(" ");
    const previousSentence = sentences.at(-1) ?? [];

    if (CONTINUATION_WORDS.has(previousSentence.at(-1) ?? "")) previousSentence.push(...words);
    else sentences.push(words);
  }
  return sentences;
}

/** Turns lowercase, unpunctuated `utterances` into sentences, omitting those that are only noise. */
export function formatSentences(utterances: string[]): string {
  return groupIntoSentences(utterances)
    .filter((words) => words.some((word) => !NOISE_WORDS.has(word)))
    .map((words) => words.map((word) => (CAPITALIZED_WORDS.has(word) ? upperFirst(word) : word)).join(" "))
    .map((sentence) => `${upperFirst(sentence)}.`)
    .join(" ");
}
