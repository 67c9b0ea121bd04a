import { useStore } from "zustand";
import { useSession, useSessionState } from "../context/SessionContext";

type AccessStage = "signedOut" | "applicant" | "onboarding" | "member";

export function useAccessStage(): AccessStage {
  const isSignedIn = useStore(useSession().activeJournalStore, (journal) => journal !== null);
  const account = useSessionState((state) => state.account);

  if (!isSignedIn || account === null) {
    return "signedOut";
  }
  if (account.membership === null) {
    return "applicant";
  }
  return account.user.onboardingCompleted ? "member" : "onboarding";
}
