import { useCallback, useEffect, useState } from "react";
import { useSession } from "../../context/SessionContext";
import { useAppStateListener } from "../useAppStateListener";

const POLL_INTERVAL_MS = 30_000;

/** Requests the application's status on mount, on an interval and whenever the app becomes active. */
export function useApplicationRefresh(): { hasRefreshFailed: boolean } {
  const session = useSession();
  const [hasRefreshFailed, setHasRefreshFailed] = useState(false);

  const refreshStatus = useCallback(() => {
    session.refreshAccount().then(
      () => setHasRefreshFailed(false),
      () => setHasRefreshFailed(true),
    );
  }, [session]);

  useEffect(() => {
    refreshStatus();
    const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshStatus]);

  useAppStateListener("active", refreshStatus);

  return { hasRefreshFailed };
}
