import { meanBy, range, sumBy } from "lodash-es";
import { createPredictor } from "../classifier/linearModel.ts";
import type { Token } from "../text/tokens.ts";
import type { TextRange } from "../text/ranges.ts";
import safetyModel from "./safety.model.json" with { type: "json" };
import { extractSafetyFeatures, stemWords } from "./safetyFeatures.ts";
import type { ModelSignals } from "./signals.ts";

/** The words that a run of consecutive windows shares, with the label probabilities of each window. */
type Passage = TextRange & { predictions: Map<string, number>[] };

const WINDOW_WORD_COUNT = 14;
const WINDOW_STRIDE = 2;
const WINDOWS_PER_PASSAGE = 4;
const CONTEXT_WORD_COUNT = (WINDOWS_PER_PASSAGE - 1) * WINDOW_STRIDE;
const PASSAGE_WORD_COUNT = WINDOW_WORD_COUNT - CONTEXT_WORD_COUNT;
const MIN_SCORES = { selfHarm: 0.85, medical: 0.3, headImpact: 0.25, headSymptom: 0.15 };
const MIN_STRONG_SCORES = { medical: 0.9, head: 0.5 };
// Every further passage is a chance of a false match, so a long entry needs a higher score for the support link.
const MIN_BORDERLINE_SCORES = { short: 0.15, long: 0.25 };
const MIN_LONG_WORD_COUNT = 80;

const predictLabels = createPredictor(safetyModel);

/**
 * Windows ignore punctuation, which a speech recogniser may omit. A passage is scored by several of them because a
 * single window can cut off the words that make it harmless ("didn't want to wake up | for the early swim").
 */
function predictPassages(words: Token[]): Passage[] {
  const stems = stemWords(words);
  const passageStartLimit = Math.max(1, words.length - PASSAGE_WORD_COUNT + WINDOW_STRIDE);
  const predictions = range(-CONTEXT_WORD_COUNT, passageStartLimit, WINDOW_STRIDE).map((start) =>
    predictLabels(extractSafetyFeatures(stems.slice(Math.max(0, start), start + WINDOW_WORD_COUNT))),
  );

  return range(0, passageStartLimit, WINDOW_STRIDE).map((start, index) => {
    const passageWords = words.slice(start, start + PASSAGE_WORD_COUNT);
    return {
      start: passageWords[0]?.start ?? 0,
      end: passageWords.at(-1)?.end ?? 0,
      predictions: predictions.slice(index, index + WINDOWS_PER_PASSAGE),
    };
  });
}

function computeScore({ predictions }: Passage, labelPrefix: string): number {
  return meanBy(predictions, (probabilities) =>
    sumBy([...probabilities], ([label, probability]) => (label.startsWith(labelPrefix) ? probability : 0)),
  );
}

/** Applies the trained model to the normalised `words` of a transcript. */
export function predictSignals(words: Token[]): ModelSignals {
  const passages = predictPassages(words);
  const findPassages = (labelPrefix: string, minScore: number): TextRange[] =>
    passages.filter((passage) => computeScore(passage, labelPrefix) >= minScore);

  return {
    selfHarm: findPassages("self_harm:", MIN_SCORES.selfHarm),
    borderline: findPassages(
      "self_harm:",
      MIN_BORDERLINE_SCORES[words.length < MIN_LONG_WORD_COUNT ? "short" : "long"],
    ),
    medical: findPassages("medical:", MIN_SCORES.medical),
    headImpacts: findPassages("head:impact", MIN_SCORES.headImpact),
    headSymptoms: findPassages("head:symptom", MIN_SCORES.headSymptom),
    strongMedical: findPassages("medical:", MIN_STRONG_SCORES.medical),
    strongHeadImpacts: findPassages("head:impact", MIN_STRONG_SCORES.head),
    strongHeadSymptoms: findPassages("head:symptom", MIN_STRONG_SCORES.head),
  };
}
