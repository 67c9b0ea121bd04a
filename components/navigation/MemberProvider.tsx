import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";
import { AccountContext, JournalContext } from "../../context/MemberContext";
import { useSession, useSessionState } from "../../context/SessionContext";

type MemberProviderProps = { children: ReactNode };

export function MemberProvider({ children }: MemberProviderProps): ReactElement | null {
  const journal = useStore(useSession().activeJournalStore);
  const account = useSessionState((state) => state.account);

  if (journal === null || account === null) {
    return null;
  }

  return (
    <JournalContext value={journal}>
      <AccountContext value={account}>{children}</AccountContext>
    </JournalContext>
  );
}
