import type { ReactElement } from "react";
import { getFailureMessage } from "../../constants/errorMessages";
import { useJournal } from "../../context/MemberContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { FailReason } from "../../types/journal";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

type FailureNoticeProps = { entryId: string; reason: FailReason };

export function FailureNotice({ entryId, reason }: FailureNoticeProps): ReactElement {
  const retryAction = useAsyncAction(useJournal().retryEntry);

  return (
    <Notice
      {...(retryAction.error ?? getFailureMessage(reason))}
      action={<Button tone="neutral" label="Try again" onPress={() => retryAction.run(entryId)} />}
    />
  );
}
