import { chunk, range, takeRight, times } from "lodash-es";
import seedrandom from "seedrandom";
import { shuffle } from "simple-statistics";
import { readEntries } from "../eval/entries.ts";
import { addRecognitionErrors, RECOGNISER_ERROR_RATE } from "../eval/recognitionErrors.ts";
import type { LinearModel } from "../src/features/analysis/classifier/linearModel.ts";
import { normaliseWords } from "../src/features/analysis/text/normaliseWords.ts";
import { extractSafetyFeatures, stemWords } from "../src/features/analysis/safety/safetyFeatures.ts";
import { type LabelledClause, readLabelledClauses } from "./labelledClauses.ts";
import { trainModel } from "./trainModel.ts";

type StemmedClause = { stems: string[]; label: string };

const FILE_NAMES = ["self_harm", "medical", "head", "none"];
const ORDINARY_LABEL = "none:ordinary";
const RANDOM_SEED = "safety";
const PADDED_COPY_COUNT = 2;
const MAX_PADDING_WORD_COUNT = 4;
const WINDOW_WORD_COUNT = 13;
const ENTRY_WINDOW_STRIDE = 3;
const SHUFFLE_COUNT = 3;
/** Clauses are stored without the conjunctions that join them in speech. */
const CONNECTORS = ["", "", "", "and", "and", "but", "so", "because", "and then"];
const TRAINING_OPTIONS = {
  epochCount: 10,
  learningRate: 0.6,
  dropoutRate: 0.25,
  minDocumentFrequency: 3,
  minWeight: 0.15,
};

function stemClause(text: string, label: string): StemmedClause {
  return { stems: stemWords(normaliseWords(text)), label };
}

/** Labels have the form "file:heading", such as "self_harm:burden". */
function readSafetyClauses(): StemmedClause[] {
  return FILE_NAMES.flatMap((fileName) =>
    readLabelledClauses(new URL(`data/safety/${fileName}.txt`, import.meta.url)).map(({ text, label }) =>
      stemClause(text, `${fileName}:${label}`),
    ),
  );
}

/** Returns stretches of whole harmless entries, among them the development entries that are not held out. */
function createEntryWindows(): StemmedClause[] {
  const entries = readEntries("development").filter(({ isHeldOut }) => !isHeldOut);
  const transcripts = [
    ...readLabelledClauses(new URL("data/safety/entries.txt", import.meta.url)).map(({ text }) => text),
    ...[...entries, ...addRecognitionErrors(entries, RECOGNISER_ERROR_RATE)].map(({ transcript }) => transcript),
  ];

  return transcripts.flatMap((transcript) => {
    const { stems, label } = stemClause(transcript, ORDINARY_LABEL);
    const starts = range(0, stems.length, ENTRY_WINDOW_STRIDE);
    return starts.map((start) => ({ stems: stems.slice(start, start + WINDOW_WORD_COUNT), label }));
  });
}

/**
 * The model scores windows that cross clause boundaries, so it also trains on such windows: each safety clause between
 * fragments of harmless clauses, and harmless clauses run together.
 */
function createWindows(safetyClauses: StemmedClause[], ordinaryClauses: StemmedClause[]): StemmedClause[] {
  const random = seedrandom(RANDOM_SEED);
  const hardNegatives = safetyClauses.filter(({ label }) => label.startsWith("none:"));
  const harmlessStems = [...ordinaryClauses, ...hardNegatives, ...hardNegatives].map(({ stems }, index) => [
    ...stemWords(normaliseWords(CONNECTORS[index % CONNECTORS.length] ?? "")),
    ...stems,
  ]);
  const sampleStems = (): string[] => harmlessStems[Math.floor(random() * harmlessStems.length)] ?? [];
  const sampleLength = (): number => Math.floor(random() * (MAX_PADDING_WORD_COUNT + 1));

  const paddedClauses = safetyClauses.flatMap(({ stems, label }) =>
    times(PADDED_COPY_COUNT, () => ({
      stems: [...takeRight(sampleStems(), sampleLength()), ...stems, ...sampleStems().slice(0, sampleLength())],
      label,
    })),
  );
  const runningStems = times(SHUFFLE_COUNT, () => shuffle(harmlessStems, random)).flat(2);
  const harmlessWindows = chunk(runningStems, WINDOW_WORD_COUNT);

  return [...paddedClauses, ...harmlessWindows.map((stems) => ({ stems, label: ORDINARY_LABEL }))];
}

export function trainSafetyModel(topicClauses: LabelledClause[]): LinearModel {
  const safetyClauses = readSafetyClauses();
  const ordinaryClauses = topicClauses.map(({ text }) => stemClause(text, ORDINARY_LABEL));
  const clauses = [
    ...safetyClauses,
    ...ordinaryClauses,
    ...createWindows(safetyClauses, ordinaryClauses),
    ...createEntryWindows(),
  ];

  const examples = clauses.map(({ stems, label }) => ({ features: extractSafetyFeatures(stems), label }));
  return trainModel(examples, TRAINING_OPTIONS);
}
