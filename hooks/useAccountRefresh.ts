import noop from "lodash/noop";
import { useEffect } from "react";
import { useSession } from "../context/SessionContext";
import type { Session } from "../sync/session";
import { getTimezone } from "../utils/dates";
import { useAppStateListener } from "./useAppStateListener";
import { useSettledRevision } from "./useSettledRevision";
import { useToday } from "./useToday";

function refreshAccount(session: Session): void {
  const timezone = getTimezone();
  const hasTimezoneChanged = session.sessionStore.getState().account?.user.timezone !== timezone;

  // On failure the stored account stays on screen, and the journal's sync reports the outage.
  (hasTimezoneChanged ? session.updateUser({ timezone }) : session.refreshAccount()).catch(noop);
}

/** Keeps founding progress current, and the server's time zone equal to the phone's. */
export function useAccountRefresh(): void {
  const session = useSession();
  const settledRevision = useSettledRevision();
  const today = useToday();

  useEffect(() => {
    if (settledRevision !== null) {
      refreshAccount(session);
    }
  }, [session, settledRevision, today]);

  useAppStateListener("active", () => refreshAccount(session));
}
