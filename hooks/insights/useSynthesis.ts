import { useIsFocused } from "expo-router";
import type { Synthesis, SynthesisPeriod } from "../../api/types";
import { ERROR_MESSAGES, STORAGE_ERROR, type ErrorMessage } from "../../constants/errorMessages";
import { useJournal, useJournalState, useSyncStatus } from "../../context/MemberContext";
import { useSynthesisRequest } from "./useSynthesisRequest";

const SYNC_ERRORS = { server: ERROR_MESSAGES.unreachable, storage: STORAGE_ERROR };

export type SynthesisQuery = {
  /** Undefined when none is stored, and null when the server had too few entries. */
  synthesis: Synthesis | null | undefined;
  /** Null while offline, where a retry cannot help. */
  error: ErrorMessage | null;
  retry: () => void;
};

/** Returns the stored synthesis of `period`, and requests it again whenever the screen gains focus. */
export function useSynthesis(period: SynthesisPeriod): SynthesisQuery {
  const { syncEngine } = useJournal();
  const synthesis = useJournalState((state) => state.metadata.syntheses[period]);
  const isOnline = useSyncStatus((status) => status.isOnline);
  const syncError = useSyncStatus(({ failure }) => (failure === null ? null : SYNC_ERRORS[failure]));
  const { error, repeatRequest } = useSynthesisRequest({ isEnabled: useIsFocused() });

  function retryRequest(): void {
    void syncEngine.resume();
    repeatRequest();
  }

  return { synthesis, error: isOnline ? (error ?? syncError) : null, retry: retryRequest };
}
