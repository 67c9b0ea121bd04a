import { readFileSync } from "node:fs";

export type LabelledClause = { text: string; label: string };

const HEADING_PATTERN = /^\[(.+)\]$/;

/** Reads a text file with one clause per line under `[label]` headings. Lines that start with "#" are comments. */
export function readLabelledClauses(fileUrl: URL): LabelledClause[] {
  const lines = readFileSync(fileUrl, "utf8")
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "" && !line.startsWith("#"));

  const clauses: LabelledClause[] = [];
  let label: string | undefined;
  for (const line of lines) {
    const heading = HEADING_PATTERN.exec(line);
    if (heading) {
      label = heading[1];
    } else if (label === undefined) {
      throw new Error(`clause "${line}" precedes the first [label] heading in ${fileUrl.pathname}`);
    } else {
      clauses.push({ text: line, label });
    }
  }

  return clauses;
}
