import type { ApiClient } from "../../api/client";
import { hasErrorCode } from "../../api/requestError";
import { useJournal } from "../../context/MemberContext";
import { useSession } from "../../context/SessionContext";
import { useAsyncAction, type AsyncAction } from "../useAsyncAction";

/** Sends an application or an invite code and then refreshes the account, so that the guards open the next step. */
export function useAdmissionAction<Values>(
  sendRequest: (api: ApiClient, values: Values) => Promise<unknown>,
): AsyncAction<[values: Values]> {
  const session = useSession();
  const { api } = useJournal();

  return useAsyncAction(async (values: Values) => {
    await sendRequest(api, values).catch((error: unknown) => {
      // An athlete who joined on another phone needs only the refresh.
      if (!hasErrorCode(error, "already_member")) {
        throw error;
      }
    });
    await session.refreshAccount();
  });
}
