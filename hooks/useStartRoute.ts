import { useSessionState } from "../context/SessionContext";
import { useAccessStage } from "./useAccessStage";

/** The screen at which a launch, or a change of access stage, resumes. */
export function useStartRoute(): string {
  const stage = useAccessStage();
  const { account, intent, pendingEmail } = useSessionState((state) => state);

  switch (stage) {
    case "signedOut":
      return account === null && pendingEmail === null ? "/welcome" : "/sign-in";
    case "applicant":
      return intent === "apply" && account?.application ? "/waiting" : `/${intent}`;
    case "onboarding":
      return account?.user.primarySport ? "/onboarding/microphone" : "/onboarding";
    case "member":
      return "/journal";
  }
}
