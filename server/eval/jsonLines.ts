import { readFileSync } from "node:fs";
import type { z } from "zod";
import type { DataSet } from "./measure.ts";

export function readJsonLines<Row>(dataSet: DataSet, fileName: string, schema: z.ZodType<Row>): Row[] {
  const directory = dataSet === "test" ? "test" : "development";

  return readFileSync(new URL(`data/${directory}/${fileName}`, import.meta.url), "utf8")
    .trim()
    .split("\n")
    .map((line) => schema.parse(JSON.parse(line)));
}
