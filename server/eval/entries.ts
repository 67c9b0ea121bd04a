import { readFileSync } from "node:fs";
import { z } from "zod";
import { TOPICS } from "../src/features/analysis/topics.ts";
import type { DataSet } from "./measure.ts";

const topicsSchema = z.array(z.enum(TOPICS));
const labelledEntrySchema = z.object({
  transcript: z.string(),
  problemTopics: topicsSchema,
  strengthTopics: topicsSchema,
  deniedTopics: topicsSchema,
});

export type LabelledEntry = z.infer<typeof labelledEntrySchema>;

export function readEntries(dataSet: DataSet): LabelledEntry[] {
  return readFileSync(new URL(`data/${dataSet}/entries.jsonl`, import.meta.url), "utf8")
    .trim()
    .split("\n")
    .map((line) => labelledEntrySchema.parse(JSON.parse(line)));
}
