import { sortBy } from "lodash-es";

/** Offsets into the transcript; `end` is exclusive. */
export type TextRange = { start: number; end: number };

export function overlapsAny(range: TextRange, others: TextRange[]): boolean {
  return others.some((other) => range.start < other.end && other.start < range.end);
}

/** Returns the union of `ranges` as sorted, disjoint ranges. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];

  for (const { start, end } of sortBy(ranges, "start")) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange.end) previousRange.end = Math.max(previousRange.end, end);
    else mergedRanges.push({ start, end });
  }

  return mergedRanges;
}
