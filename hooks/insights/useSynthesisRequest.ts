import { useEffect, useState } from "react";
import { getErrorMessage, type ErrorMessage } from "../../constants/errorMessages";
import { useAccount, useJournal, useJournalState } from "../../context/MemberContext";
import { hasPendingChanges, refreshSyntheses } from "../../sync/synthesisCache";
import { useSettledRevision } from "../useSettledRevision";
import { useToday } from "../useToday";

type SynthesisRequest = { error: ErrorMessage | null; repeatRequest: () => void };

/** While `isEnabled`, requests the syntheses whenever an input changes: the entries, the date or the time zone. */
export function useSynthesisRequest({ isEnabled }: { isEnabled: boolean }): SynthesisRequest {
  const journal = useJournal();
  const isSettled = useSettledRevision() !== null;
  const syncedEntries = useJournalState((state) => (hasPendingChanges(state) ? null : state.entries));
  const today = useToday();
  const { timezone } = useAccount().user;
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [error, setError] = useState<ErrorMessage | null>(null);

  useEffect(() => {
    if (!isEnabled || !isSettled || syncedEntries === null) {
      return;
    }

    const controller = new AbortController();
    refreshSyntheses(journal, controller.signal).then(
      () => setError(null),
      (cause: unknown) => {
        if (!controller.signal.aborted) {
          setError(getErrorMessage(cause));
        }
      },
    );
    return () => controller.abort();
  }, [journal, isEnabled, isSettled, syncedEntries, today, timezone, attemptIndex]);

  function repeatRequest(): void {
    setError(null);
    setAttemptIndex((index) => index + 1);
  }

  return { error, repeatRequest };
}
