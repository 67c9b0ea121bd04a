import { requestSignInLink } from "../../api/auth";
import { useSession } from "../../context/SessionContext";
import { useAsyncAction, type AsyncAction } from "../useAsyncAction";

/** Mails a link and stores its address, which the server requires together with the link's token. */
export function useSendSignInLink(onSent?: () => void): AsyncAction<[email: string]> {
  const { publicApi, sessionStore } = useSession();

  return useAsyncAction(async (email: string) => {
    await requestSignInLink(publicApi, email);
    await sessionStore.commit({ pendingEmail: email });
    onSent?.();
  });
}
