import { Mutex } from "async-mutex";
import noop from "lodash/noop";
import { createStore, type StoreApi } from "zustand/vanilla";
import { deleteAccount, getAccount, updateUser } from "../api/account";
import { requestSessionToken, revokeSession } from "../api/auth";
import { createApiClient, type ApiClient } from "../api/client";
import { hasErrorCode, RequestError } from "../api/requestError";
import type { Account, Credentials, UserUpdate } from "../api/types";
import type { Services } from "../services/services";
import { createSessionStore, type SessionStore } from "../stores/sessionStore";
import { createJournal, type Journal } from "./journal";
import { removeAllData, removeSyncedData } from "./localData";

export type Session = {
  sessionStore: SessionStore;
  /** The signed-in user's journal, whose `api` carries their token. Null while signed out. */
  activeJournalStore: StoreApi<Journal | null>;
  /** For the routes that need no token. */
  publicApi: ApiClient;
  /** Reads the stored session without waiting for the network. Rejects when storage cannot be read. */
  restore(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  refreshAccount(): Promise<void>;
  updateUser(update: UserUpdate): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
};

export function createSession(services: Services): Session {
  const { apiBaseUrl: baseUrl, fetch, tokenStorage } = services;
  const sessionStore = createSessionStore(services.keyValueStorage);
  const activeJournalStore = createStore<Journal | null>(() => null);
  const publicApi = createApiClient({ baseUrl, fetch });
  const accountMutex = new Mutex();

  function activateJournal(token: string, userId: string): void {
    const api = createApiClient({ baseUrl, fetch, token, onUnauthenticated: () => void handleRejectedToken(journal) });
    const journal = createJournal(services, api, userId);
    activeJournalStore.setState(journal, true);
  }

  function getActiveJournal(): Journal {
    const journal = activeJournalStore.getState();
    if (journal === null) {
      throw new RequestError("unauthenticated");
    }
    return journal;
  }

  async function endSession(journal: Journal, removeData: typeof removeAllData): Promise<void> {
    journal.syncEngine.stop();
    await journal.journalStore.close();

    try {
      await removeData(services, journal.userId);
      await sessionStore.clear();
      await tokenStorage.deleteToken();
    } finally {
      activeJournalStore.setState(null, true);
    }
  }

  async function handleRejectedToken(journal: Journal): Promise<void> {
    if (activeJournalStore.getState() !== journal) {
      return;
    }
    if (sessionStore.getState().isDeletionRequested) {
      return endSession(journal, removeAllData);
    }

    journal.syncEngine.stop();
    activeJournalStore.setState(null, true);
    await tokenStorage.deleteToken();
  }

  /** Runs one request at a time, so that an older account never replaces a newer one. */
  function storeAccount(requestAccount: (api: ApiClient) => Promise<Account>): Promise<void> {
    return accountMutex.runExclusive(async () => {
      const journal = getActiveJournal();
      const account = await requestAccount(journal.api);

      const isSessionOpen =
        activeJournalStore.getState() === journal && journal.journalStore.getState().status !== "closed";
      if (isSessionOpen) {
        await sessionStore.commit({ account });
      }
    });
  }

  /** An account that still answers after a relaunch was not deleted. One that was deleted answers 401. */
  async function resolveInterruptedDeletion(): Promise<void> {
    await storeAccount(getAccount);
    await sessionStore.commit({ isDeletionRequested: false });
  }

  return {
    sessionStore,
    activeJournalStore,
    publicApi,

    async restore() {
      await sessionStore.load();
      const { account, isDeletionRequested } = sessionStore.getState();
      const token = await tokenStorage.getToken();

      // The iOS keychain survives a reinstall, so a token counts only beside a stored account.
      if (token === null || account === null) {
        return tokenStorage.deleteToken();
      }

      activateJournal(token, account.user.id);
      if (isDeletionRequested) {
        resolveInterruptedDeletion().catch(noop);
      }
    },

    async signIn(credentials) {
      const token = await requestSessionToken(publicApi, credentials);
      const account = await getAccount(createApiClient({ baseUrl, fetch, token }));

      const previousUserId = sessionStore.getState().account?.user.id;
      if (previousUserId !== undefined && previousUserId !== account.user.id) {
        await removeSyncedData(services, previousUserId);
      }

      // The account is stored before the token, so that a crash never pairs this token with the previous account.
      await sessionStore.commit({ account, pendingEmail: null, isDeletionRequested: false });
      await tokenStorage.setToken(token);
      activateJournal(token, account.user.id);
    },

    refreshAccount: () => storeAccount(getAccount),

    updateUser: (update) => storeAccount((api) => updateUser(api, update)),

    async signOut() {
      const journal = getActiveJournal();
      await endSession(journal, removeSyncedData);

      // Signing out works offline. A token that cannot be revoked is gone from the phone, and expires on the server.
      revokeSession(journal.api).catch(noop);
    },

    async deleteAccount() {
      const journal = getActiveJournal();

      // Proves that the token is valid now, so that a 401 from here on can only mean a completed deletion.
      if (!sessionStore.getState().isDeletionRequested) {
        await getAccount(journal.api);
        await sessionStore.commit({ isDeletionRequested: true });
      }

      await deleteAccount(journal.api).catch(async (error: unknown) => {
        if (hasErrorCode(error, "rate_limited", "invalid_request")) {
          await sessionStore.commit({ isDeletionRequested: false });
        }
        if (!hasErrorCode(error, "unauthenticated")) {
          throw error;
        }
      });
      await endSession(journal, removeAllData);
    },
  };
}
