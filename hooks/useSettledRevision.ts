import { useJournalState, useSyncStatus } from "../context/MemberContext";
import { isSyncAvailable } from "../stores/syncStatusStore";
import { isAwaitingAnalysis } from "../utils/entryStatus";

/**
 * The journal's revision while the server is reachable and has no analysis in progress, otherwise null.
 * Data that the server derives from entries is requested again whenever this becomes a number or changes.
 */
export function useSettledRevision(): number | null {
  const isSynced = useSyncStatus((status) => isSyncAvailable(status) && status.hasCaughtUp);
  const revision = useJournalState(({ entries, metadata }) =>
    entries.some(isAwaitingAnalysis) ? null : metadata.revision,
  );

  return isSynced ? revision : null;
}
