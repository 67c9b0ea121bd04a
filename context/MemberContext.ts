import { createContext } from "react";
import { useStore } from "zustand";
import type { Account } from "../api/types";
import type { JournalState } from "../stores/journalStore";
import type { SyncStatus } from "../stores/syncStatusStore";
import type { Journal } from "../sync/journal";
import { useRequiredContext } from "./useRequiredContext";

export const AccountContext = createContext<Account | null>(null);
export const JournalContext = createContext<Journal | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountContext");
}

export function useJournal(): Journal {
  return useRequiredContext(JournalContext, "JournalContext");
}

export function useJournalState<Selection>(selector: (state: JournalState) => Selection): Selection {
  return useStore(useJournal().journalStore, selector);
}

export function useSyncStatus<Selection>(selector: (status: SyncStatus) => Selection): Selection {
  return useStore(useJournal().syncStatusStore, selector);
}
