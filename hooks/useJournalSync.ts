import { useEffect } from "react";
import { showToast } from "../components/ui/ToastHost";
import { ERROR_MESSAGES, STORAGE_ERROR } from "../constants/errorMessages";
import { useJournal, useJournalState, useSyncStatus } from "../context/MemberContext";
import { useAppStateListener } from "./useAppStateListener";

const FAILURE_TOASTS = {
  server: {
    title: ERROR_MESSAGES.unreachable.title,
    message: "Your entries are safe on this phone. We'll keep trying.",
  },
  storage: STORAGE_ERROR,
};

/** Loads the journal, keeps it in sync while mounted, and reports the start of each outage once. */
export function useJournalSync(): void {
  const { journalStore, syncEngine } = useJournal();
  const isLoaded = useJournalState((state) => state.status === "ready");
  const failure = useSyncStatus((status) => status.failure);

  useEffect(() => {
    void journalStore.load();
  }, [journalStore]);

  useEffect(() => {
    if (isLoaded) {
      syncEngine.start();
      return syncEngine.stop;
    }
  }, [isLoaded, syncEngine]);

  useAppStateListener("active", () => void syncEngine.resume());

  useEffect(() => {
    if (failure !== null) {
      showToast(FAILURE_TOASTS[failure]);
    }
  }, [failure]);
}
