import type { ReactElement } from "react";
import { getFailureMessage } from "../../constants/errorMessages";
import { useJournal } from "../../context/MemberContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { FailReason } from "../../types/journal";
import { RetryNotice } from "../ui/RetryNotice";

type FailureNoticeProps = { entryId: string; reason: FailReason };

export function FailureNotice({ entryId, reason }: FailureNoticeProps): ReactElement {
  const retryAction = useAsyncAction(useJournal().retryEntry);

  return (
    <RetryNotice error={retryAction.error ?? getFailureMessage(reason)} onRetry={() => retryAction.run(entryId)} />
  );
}
