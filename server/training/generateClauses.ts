import { times } from "lodash-es";
import seedrandom from "seedrandom";
import { sample } from "simple-statistics";
import { addRecognitionErrors } from "../eval/recognitionErrors.ts";
import { SHARED_TOPICS } from "../src/features/analysis/classifier/scopes.ts";
import { NEGATORS, tokenizeText } from "../src/features/analysis/text/tokens.ts";
import templates from "./data/topicTemplates.json" with { type: "json" };
import type { LabelledClause } from "./labelledClauses.ts";

const DENIALS_PER_CAUSE = 5;
const PROBLEMS_PER_CAUSE = 1;
const THIRD_PERSON_PROBABILITY = 0.5;
const NOISY_COPY_COUNT = 2;
const WORD_ERROR_RATE = 0.15;
const MAX_PADDING_WORD_COUNT = 3;

const FIRST_PERSON_PATTERN = /^(?:I|I'm|I've|my) /;

function generateDenials(random: () => number): LabelledClause[] {
  const fillTemplates = (texts: string[], count: number, cause: string, label: string): LabelledClause[] =>
    sample(texts, count, random).map((text) => ({ text: text.replace("{cause}", cause), label }));

  return Object.entries(templates.causes).flatMap(([topic, causes]) =>
    causes
      .split(", ")
      .flatMap((cause) => [
        ...fillTemplates(templates.denials, DENIALS_PER_CAUSE, cause, `${topic}:denied`),
        ...fillTemplates(templates.problems, PROBLEMS_PER_CAUSE, cause, `${topic}:problem`),
      ]),
  );
}

/** Verb agreement is ignored, because the features are stems. */
function convertToThirdPerson(text: string, random: () => number): string {
  const [person] = sample(templates.otherPeople, 1, random);
  const [subject, object, possessive] = random() < 0.5 ? ["he", "him", "his"] : ["she", "her", "her"];

  return text
    .replace(FIRST_PERSON_PATTERN, (opening) => (opening === "I " ? "{person} " : "{person}'s "))
    .replace(/\bI(?:'m|'ve|'d)?\b/g, subject)
    .replace(/\bmyself\b/g, `${object}self`)
    .replace(/\bme\b/g, object)
    .replace(/\bmy\b/g, possessive)
    .replace("{person}", person ?? subject);
}

function generateOtherPeople(clauses: LabelledClause[], random: () => number): LabelledClause[] {
  return clauses
    .filter(({ text, label }) => label.endsWith(":problem") && FIRST_PERSON_PATTERN.test(text))
    .filter(({ label }) => !SHARED_TOPICS.some((topic) => label.startsWith(topic)))
    .filter(() => random() < THIRD_PERSON_PROBABILITY)
    .map(({ text, label }) => ({
      text: convertToThirdPerson(text, random),
      label: label.replace(":problem", ":other_person"),
    }));
}

function containsNegator(text: string): boolean {
  return tokenizeText(text).some(({ word }) => NEGATORS.has(word));
}

/** Imitates a recogniser's text after splitting: wrong words, and parts of the neighbouring clauses at either end. */
function generateNoisyCopies(clauses: LabelledClause[], random: () => number): LabelledClause[] {
  const neutralWords = clauses.filter(({ label }) => label.endsWith(":neutral")).map(({ text }) => text.split(" "));
  const samplePadding = (): string[] => {
    const words = neutralWords[Math.floor(random() * neutralWords.length)] ?? [];
    return random() < 0.5 ? [] : words.slice(0, Math.ceil(random() * MAX_PADDING_WORD_COUNT));
  };
  const copies = clauses.flatMap(({ text, label }) =>
    times(NOISY_COPY_COUNT, () => ({
      transcript: [...samplePadding(), text, ...samplePadding()].join(" "),
      text,
      label,
    })),
  );

  // A copy that gained or lost its negation no longer has the meaning of its label.
  return addRecognitionErrors(copies, WORD_ERROR_RATE)
    .filter(({ transcript, text }) => containsNegator(transcript) === containsNegator(text))
    .map(({ transcript, label }) => ({ text: transcript, label }));
}

/** Derives further training clauses from `clauses` and data/topicTemplates.json. The result is the same on every run. */
export function generateClauses(clauses: LabelledClause[]): LabelledClause[] {
  const random = seedrandom("generated clauses");
  const templateClauses = [...generateDenials(random), ...generateOtherPeople(clauses, random)];

  return [...templateClauses, ...generateNoisyCopies([...clauses, ...templateClauses], random)];
}
