import groupBy from "lodash/groupBy";
import type { EntryType } from "../api/types";
import type { LocalEntry } from "../types/journal";
import { getSearchTerms, normalizeSearchText } from "./searchText";

export type JournalFilter = { query: string; type: EntryType | null; sportId: string | null };

export type JournalRow = LocalEntry | { kind: "date"; id: string };

/** Normalising a transcript costs far more than searching it, and entries are immutable. */
const searchTextCache = new WeakMap<LocalEntry, string>();

function getSearchText(entry: LocalEntry): string {
  const text = searchTextCache.get(entry) ?? normalizeSearchText(entry.transcript ?? "");
  searchTextCache.set(entry, text);
  return text;
}

/** Stops at `limit` matches, so the cost follows what the list shows and not the journal's size. */
export function filterEntries(
  entries: LocalEntry[],
  { query, type, sportId }: JournalFilter,
  limit: number,
): LocalEntry[] {
  const terms = getSearchTerms(query);
  const matches: LocalEntry[] = [];

  for (const entry of entries) {
    if (matches.length === limit) {
      break;
    }

    const isInScope = (type === null || entry.type === type) && (sportId === null || entry.sportId === sportId);
    if (isInScope && terms.every((term) => getSearchText(entry).includes(term))) {
      matches.push(entry);
    }
  }
  return matches;
}

/** Puts a heading row, whose id is the date, before each date's entries. */
export function buildJournalRows(entries: LocalEntry[]): JournalRow[] {
  return Object.entries(groupBy(entries, "localDate")).flatMap(([date, dateEntries]): JournalRow[] => [
    { kind: "date", id: date },
    ...dateEntries,
  ]);
}
