import { createContext } from "react";
import { useStore } from "zustand";
import type { SessionState } from "../stores/sessionStore";
import type { Session } from "../sync/session";
import { useRequiredContext } from "./useRequiredContext";

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, "SessionContext");
}

export function useSessionState<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useSession().sessionStore, selector);
}
