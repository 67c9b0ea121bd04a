import { STANCES, TOPICS } from "../src/features/analysis/topics.ts";
import { type LabelledClause, readLabelledClauses } from "./labelledClauses.ts";

const FILE_NAMES = [...TOPICS, "none"];

/** Reads every topic file. Labels have the form "topic:stance". */
export function readTopicClauses(): LabelledClause[] {
  return FILE_NAMES.flatMap((topic) =>
    readLabelledClauses(new URL(`data/topics/${topic}.txt`, import.meta.url)).map(({ text, label }) => {
      if (!STANCES.includes(label)) {
        throw new Error(`heading [${label}] in ${topic}.txt is not one of ${STANCES.join(", ")}`);
      }
      return { text, label: `${topic}:${label}` };
    }),
  );
}
