import noop from "lodash/noop";
import { generateSynthesis } from "../api/syntheses";
import { SYNTHESIS_HISTORY_DAY_COUNT } from "../constants/insights";
import type { JournalState, JournalStore } from "../stores/journalStore";
import type { LocalEntry } from "../types/journal";
import { addDays } from "../utils/dates";
import { listEntriesInRange } from "../utils/periods";
import type { JournalDependencies } from "./dependencies";

/** A failed edit stays pending, because the server still holds the transcript that it replaces. */
function isEntryPending({ status, pendingOperation }: LocalEntry): boolean {
  return pendingOperation === "editTranscript" || (status !== "analysed" && status !== "failed");
}

/** True while a synthesis from the server could omit a change that was made on this phone. */
export function hasPendingChanges({ entries, deletions }: JournalState): boolean {
  return deletions.length > 0 || entries.some(isEntryPending);
}

/** Requests and stores both syntheses. Discards them if `signal` was aborted or an entry changed meanwhile. */
export async function refreshSyntheses({ api, journalStore }: JournalDependencies, signal: AbortSignal): Promise<void> {
  const stateAtRequest = journalStore.getState();
  if (hasPendingChanges(stateAtRequest)) {
    return;
  }

  const [week, month] = await Promise.all([generateSynthesis(api, "week"), generateSynthesis(api, "month")]);

  await journalStore.commit(({ entries }) => {
    const isCurrent = !signal.aborted && entries === stateAtRequest.entries;
    return isCurrent ? { metadata: { syntheses: { week, month } } } : {};
  });
}

function wasSourceEntryEditedOrRemoved(state: JournalState, previousState: JournalState): boolean {
  const { week, month } = state.metadata.syntheses;
  const endDate = (week ?? month)?.endDate;
  if (endDate === undefined) {
    return false;
  }

  const range = { startDate: addDays(endDate, 1 - SYNTHESIS_HISTORY_DAY_COUNT), endDate };
  const entriesById = new Map(listEntriesInRange(state.entries, range).map((entry) => [entry.id, entry]));

  return listEntriesInRange(previousState.entries, range).some(({ id, transcript }) => {
    const entry = entriesById.get(id);
    return entry === undefined || (entry.transcriptEdited && entry.transcript !== transcript);
  });
}

/** Erases the stored syntheses when an entry behind them is edited or removed on any phone. Returns the unsubscriber. */
export function watchSourceEntries(journalStore: JournalStore): () => void {
  return journalStore.subscribe((state, previousState) => {
    if (wasSourceEntryEditedOrRemoved(state, previousState)) {
      // The journal's sync reports a storage failure, and the next refresh replaces the syntheses.
      journalStore.commit(() => ({ metadata: { syntheses: {} } })).catch(noop);
    }
  });
}
