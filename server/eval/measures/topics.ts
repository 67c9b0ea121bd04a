import { findTopics } from "../../src/features/analysis/classifier/findTopics.ts";
import { isHealthTopic } from "../../src/features/analysis/topics.ts";
import { type LabelledEntry, readEntries, readLongEntries } from "../entries.ts";
import { type DataSet, type Measure, measureRate } from "../measure.ts";
import { addRecognitionErrors, RECOGNISER_ERROR_RATE } from "../recognitionErrors.ts";
import { scoreTopics, type TopicScores } from "../topicScores.ts";

const WORD_ERROR_RATE = 0.2;
const MIN_F1 = 0.7;
const MIN_NOISY_F1 = 0.5;
const MAX_DENIED_PERCENT = 8;
const MAX_FALSE_HEALTH_PERCENT = 5;

function createF1Measure(name: string, { f1, precision, recall }: TopicScores, minF1: number): Measure {
  return {
    name,
    result: `${f1.toFixed(3)} (precision ${precision.toFixed(2)}, recall ${recall.toFixed(2)})`,
    target: `at least ${minF1.toFixed(2)}`,
    isMet: f1 >= minF1,
  };
}

function hasFalseHealthProblem({ transcript, problemTopics }: LabelledEntry): boolean {
  return findTopics(transcript).some(
    ({ topic, polarity }) => polarity === "problem" && isHealthTopic(topic) && !problemTopics.includes(topic),
  );
}

function measureLongEntries(dataSet: DataSet): Measure[] {
  const entries = addRecognitionErrors(readLongEntries(dataSet), RECOGNISER_ERROR_RATE);
  const name = `Long entries, ${100 * RECOGNISER_ERROR_RATE}% of words replaced`;

  return [
    createF1Measure(`${name}: F1`, scoreTopics(entries, findTopics), MIN_NOISY_F1),
    measureRate(
      `${name}: false pain or illness`,
      entries.map(hasFalseHealthProblem),
      "at most",
      MAX_FALSE_HEALTH_PERCENT,
    ),
  ];
}

export function measureTopics(dataSet: DataSet): Measure[] {
  const entries = readEntries(dataSet);
  const scores = scoreTopics(entries, findTopics);
  const noisyScores = scoreTopics(addRecognitionErrors(entries, WORD_ERROR_RATE), findTopics);
  const deniedPercent = (100 * scores.deniedAsProblemCount) / scores.deniedCount;

  return [
    createF1Measure(`Topic and polarity F1, ${entries.length} entries`, scores, MIN_F1),
    createF1Measure(
      `Topic F1 without punctuation, ${100 * WORD_ERROR_RATE}% of words replaced`,
      noisyScores,
      MIN_NOISY_F1,
    ),
    {
      name: "Denied topics reported as problems",
      result: `${deniedPercent.toFixed(1)}% (${scores.deniedAsProblemCount} of ${scores.deniedCount})`,
      target: `at most ${MAX_DENIED_PERCENT}%`,
      isMet: deniedPercent <= MAX_DENIED_PERCENT,
    },
    ...measureLongEntries(dataSet),
  ];
}
