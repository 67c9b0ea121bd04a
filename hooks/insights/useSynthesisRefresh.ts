import { useEffect } from "react";
import { useJournal } from "../../context/MemberContext";
import { watchSourceEntries } from "../../sync/synthesisCache";
import { useAppStateListener } from "../useAppStateListener";
import { useSynthesisRequest } from "./useSynthesisRequest";

/** Keeps the stored syntheses current from app open on. Only the Insights tab shows a failure. */
export function useSynthesisRefresh(): void {
  const { journalStore } = useJournal();
  const { repeatRequest } = useSynthesisRequest({ isEnabled: true });

  useAppStateListener("active", repeatRequest);

  useEffect(() => watchSourceEntries(journalStore), [journalStore]);
}
