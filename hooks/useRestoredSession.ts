import { useCallback, useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { createSession, type Session } from "../sync/session";

type RestoredSession = { session: Session; status: "loading" | "ready" | "failed"; retry: () => void };

export function useRestoredSession(): RestoredSession {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  const [status, setStatus] = useState<RestoredSession["status"]>("loading");

  const restoreSession = useCallback(() => {
    session.restore().then(
      () => setStatus("ready"),
      () => setStatus("failed"),
    );
  }, [session]);

  useEffect(restoreSession, [restoreSession]);

  return { session, status, retry: restoreSession };
}
