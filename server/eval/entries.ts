import { z } from "zod";
import { TOPICS } from "../src/features/analysis/topics.ts";
import { readJsonLines } from "./jsonLines.ts";
import type { DataSet } from "./measure.ts";

const MIN_LONG_ENTRY_WORD_COUNT = 90;

const topicsSchema = z.array(z.enum(TOPICS));
const labelledEntrySchema = z.object({
  transcript: z.string(),
  problemTopics: topicsSchema,
  strengthTopics: topicsSchema,
  deniedTopics: topicsSchema,
  isHeldOut: z.boolean().default(false),
});

export type LabelledEntry = z.infer<typeof labelledEntrySchema>;

export function readEntries(dataSet: DataSet): LabelledEntry[] {
  const entries = readJsonLines(dataSet, "entries.jsonl", labelledEntrySchema);

  return dataSet === "held-out" ? entries.filter(({ isHeldOut }) => isHeldOut) : entries;
}

/** Returns the entries that are about as long as a minute of speech. */
export function readLongEntries(dataSet: DataSet): LabelledEntry[] {
  return readEntries(dataSet).filter(({ transcript }) => transcript.split(" ").length >= MIN_LONG_ENTRY_WORD_COUNT);
}
