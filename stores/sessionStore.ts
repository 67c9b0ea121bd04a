import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Account } from "../api/types";
import type { KeyValueStorage } from "../services/keyValueStorage";
import { SESSION_KEY } from "./storageKeys";

export type SessionState = {
  /** The last account received. It outlives an expired token, which identifies the owner of the local journal. */
  account: Account | null;
  /** The button that the athlete chose on Welcome. */
  intent: "apply" | "invite";
  /** The address that a sign-in link was requested for on this phone. */
  pendingEmail: string | null;
  /** Set before DELETE /me is sent. A later 401 then means that the deletion happened and its response was lost. */
  isDeletionRequested: boolean;
};

export type SessionStore = StoreApi<SessionState> & {
  load(): Promise<void>;
  /** Stores `changes` and then publishes them. */
  commit(changes: Partial<SessionState>): Promise<void>;
  clear(): Promise<void>;
};

const INITIAL_STATE: SessionState = { account: null, intent: "invite", pendingEmail: null, isDeletionRequested: false };

export function createSessionStore(storage: KeyValueStorage): SessionStore {
  const store = createStore<SessionState>(() => INITIAL_STATE);
  const mutex = new Mutex();

  return {
    ...store,
    async load() {
      const json = await storage.getItem(SESSION_KEY);
      store.setState(json === null ? INITIAL_STATE : JSON.parse(json));
    },
    commit: (changes) =>
      mutex.runExclusive(async () => {
        await storage.setItem(SESSION_KEY, JSON.stringify({ ...store.getState(), ...changes }));
        store.setState(changes);
      }),
    clear: () =>
      mutex.runExclusive(async () => {
        await storage.multiRemove([SESSION_KEY]);
        store.setState(INITIAL_STATE);
      }),
  };
}
