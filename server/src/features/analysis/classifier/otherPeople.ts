import { dropWhile } from "lodash-es";
import { createWordSet } from "../text/tokens.ts";
import { getPartOfSpeech, isProperNoun } from "./partsOfSpeech.ts";
import type { AnnotatedWord } from "./topicFeatures.ts";

const MAX_SUBJECT_WORD_COUNT = 4;

const CONNECTIVES = createWordSet(
  "and but so because cos then also plus although though um uh er yeah yep nah nope apparently",
);
const OBJECT_PRONOUNS = createWordSet("him them");
// "They felt like lead" and "everyone was exhausted" can be about the speaker.
const AMBIGUOUS_PRONOUNS = createWordSet("they theyd theyre everyone everybody");
const DETERMINERS = createWordSet("my our the a one half most some poor old young little big");
const CALENDAR_WORD_PATTERN = /days?$|^(?:january|february|april|june|july|\w{4,}ber|christmas)$/;

function isOtherPerson({ word, concepts, hasNameForm }: AnnotatedWord): boolean {
  if (concepts.includes("unknown")) return (hasNameForm || isProperNoun(word)) && !CALENDAR_WORD_PATTERN.test(word);

  return concepts.includes("other") && !OBJECT_PRONOUNS.has(word) && !AMBIGUOUS_PRONOUNS.has(word);
}

export function isSpeaker({ concepts }: AnnotatedWord): boolean {
  return concepts.includes("self") || concepts.includes("team");
}

function isVerb({ word }: AnnotatedWord): boolean {
  return /^(?:VB[DNZ]|AUXILIARY)$/.test(getPartOfSpeech(word)) || word.endsWith("ed");
}

function dropConnectives(words: AnnotatedWord[]): AnnotatedWord[] {
  return dropWhile(words, ({ word }) => CONNECTIVES.has(word));
}

/** Detects a clause that opens with another person ("she", "my training partner", a name) and omits the speaker. */
export function hasOtherSubject(clauseWords: AnnotatedWord[]): boolean {
  const words = dropConnectives(clauseWords);
  const subjectWordCount = DETERMINERS.has(words[0]?.word ?? "") ? MAX_SUBJECT_WORD_COUNT : 1;
  const personIndex = words.slice(0, subjectWordCount).findIndex(isOtherPerson);

  return personIndex !== -1 && !words.slice(0, personIndex).some(isVerb) && !words.slice(personIndex).some(isSpeaker);
}

/** Detects a clause that shares the subject of the previous one: "and was sick", "shouting at the referee". */
export function continuesSubject(clauseWords: AnnotatedWord[]): boolean {
  const [firstWord] = dropConnectives(clauseWords);
  if (firstWord === undefined || clauseWords.some(isSpeaker)) return false;

  return clauseWords[0]?.word === "and"
    ? isVerb(firstWord)
    : getPartOfSpeech(firstWord.word) === "VBG" && !clauseWords.some(isVerb);
}
