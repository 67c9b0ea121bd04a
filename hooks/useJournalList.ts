import { useDeferredValue, useMemo, useState } from "react";
import { useJournalState } from "../context/MemberContext";
import { buildJournalRows, filterEntries, type JournalFilter, type JournalRow } from "../utils/journalRows";

const PAGE_SIZE = 60;

export const EMPTY_FILTER: JournalFilter = { query: "", type: null, sportId: null };

type JournalList = {
  rows: JournalRow[];
  filter: JournalFilter;
  setFilter: (filter: JournalFilter) => void;
  showNextPage: () => void;
};

export function useJournalList(): JournalList {
  const entries = useJournalState((state) => state.entries);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [limit, setLimit] = useState(PAGE_SIZE);

  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(() => filterEntries(entries, deferredFilter, limit), [entries, deferredFilter, limit]);
  const rows = useMemo(() => buildJournalRows(matches), [matches]);

  return {
    rows,
    filter,
    setFilter(nextFilter) {
      setFilter(nextFilter);
      setLimit(PAGE_SIZE);
    },
    // FlashList reports its end again for every new `rows`, so the limit must stop growing with the matches.
    showNextPage: () => setLimit(matches.length + PAGE_SIZE),
  };
}
