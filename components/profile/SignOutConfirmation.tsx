import type { ReactElement } from "react";
import { useAccount, useJournalState } from "../../context/MemberContext";
import { useSession } from "../../context/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { JournalState } from "../../stores/journalStore";
import { formatCount } from "../../utils/formatCount";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { showToast } from "../ui/ToastHost";

const MEMBER_MESSAGE =
  "Your journal leaves this phone and comes back when you sign in. Drafts, and any entries, edits or deletions that haven't uploaded, stay on this phone for you alone.";
const APPLICANT_MESSAGE = "Your account stays as it is. Sign in again to pick up where you left off.";
const CLEANUP_ERROR = {
  title: "Signing out didn't finish",
  message: "Some of your data is still on this phone. Open Warmdown again and sign out once more.",
};

function countUnsentRecords({ drafts, entries, deletions }: JournalState): number {
  return drafts.length + deletions.length + entries.filter((entry) => entry.pendingOperation !== null).length;
}

type SignOutConfirmationProps = { onCancel: () => void };

export function SignOutConfirmation({ onCancel }: SignOutConfirmationProps): ReactElement {
  const session = useSession();
  const { membership } = useAccount();
  const unsentCount = useJournalState(countUnsentRecords);

  // The session also closes when the cleanup fails, which unmounts this sheet, so the failure is a toast.
  const signOutAction = useAsyncAction(() => session.signOut().catch(() => showToast(CLEANUP_ERROR)));

  return (
    <>
      <Text color="textSecondary">{membership ? MEMBER_MESSAGE : APPLICANT_MESSAGE}</Text>
      {unsentCount > 0 && (
        <Notice tone="accent" title={`${formatCount(unsentCount, "item is", "items are")} only on this phone`} />
      )}
      <Button label="Sign out of this phone" isBusy={signOutAction.isBusy} onPress={signOutAction.run} />
      <Button tone="neutral" label="Stay signed in" onPress={onCancel} />
    </>
  );
}
