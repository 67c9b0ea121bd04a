import { useAccount, useJournalState, useSyncStatus } from "../context/MemberContext";
import { isSyncAvailable } from "../stores/syncStatusStore";

/** Whether the phone has the journal yet. `stalled` means that the server has entries and cannot be reached. */
export function useRestoreStatus(): "loading" | "stalled" | "complete" {
  const { progress } = useAccount();
  const isReadingStorage = useJournalState((state) => state.status === "loading");
  const isRestoring = useSyncStatus((status) => !status.hasCaughtUp && progress.activeDayCount > 0);
  const canSync = useSyncStatus(isSyncAvailable);

  if (isReadingStorage || (isRestoring && canSync)) {
    return "loading";
  }
  return isRestoring ? "stalled" : "complete";
}
