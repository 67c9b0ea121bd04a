import type { Deletion, Draft, JournalRecord, LocalEntry } from "../types/journal";
import { getSortKey } from "./storageKeys";

/** Each list is sorted newest first. */
export type RecordLists = { drafts: Draft[]; entries: LocalEntry[]; deletions: Deletion[] };

export function groupRecords(records: JournalRecord[]): RecordLists {
  return {
    drafts: records.filter((record) => record.kind === "draft"),
    entries: records.filter((record) => record.kind === "entry"),
    deletions: records.filter((record) => record.kind === "deletion"),
  };
}

/** Returns `list` itself when nothing changes, so that selectors do not trigger a render. */
function updateList<Item extends JournalRecord>(list: Item[], staleIds: Set<string>, additions: Item[]): Item[] {
  const updatedList = list.filter((item) => !staleIds.has(item.id));
  if (updatedList.length === list.length && additions.length === 0) {
    return list;
  }

  for (const addition of additions) {
    const sortKey = getSortKey(addition);
    const olderIndex = updatedList.findIndex((item) => getSortKey(item) < sortKey);
    updatedList.splice(olderIndex === -1 ? updatedList.length : olderIndex, 0, addition);
  }
  return updatedList;
}

export function updateRecordLists(lists: RecordLists, written: JournalRecord[], removed: JournalRecord[]): RecordLists {
  const staleIds = new Set([...written, ...removed].map((record) => record.id));
  const additions = groupRecords(written);

  return {
    drafts: updateList(lists.drafts, staleIds, additions.drafts),
    entries: updateList(lists.entries, staleIds, additions.entries),
    deletions: updateList(lists.deletions, staleIds, additions.deletions),
  };
}
