import type { ReactElement } from "react";
import { useJournal } from "../../context/MemberContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { LeaveGuard } from "../../hooks/useLeaveGuard";
import type { Draft } from "../../types/journal";
import { Button } from "../ui/Button";
import { navigateBack } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

type LeaveDraftSheetProps = { draft: Draft; leaveGuard: LeaveGuard };

export function LeaveDraftSheet({ draft, leaveGuard }: LeaveDraftSheetProps): ReactElement {
  const { saveDraft, discardDraft } = useJournal();

  const leaveAction = useAsyncAction(async (resolveDraft: (draft: Draft) => Promise<void>) => {
    await resolveDraft(draft);
    leaveGuard.leaveScreen(navigateBack);
  });

  return (
    <Sheet title="Keep this recording?" isOpen={leaveGuard.isLeaveRequested} onClose={leaveGuard.cancelLeave}>
      <Text color="textSecondary">It can wait at the top of your journal until you add your ratings.</Text>
      {leaveAction.error && <Notice {...leaveAction.error} />}
      <Button label="Finish later" onPress={() => leaveAction.run(saveDraft)} />
      <Button tone="danger" label="Discard recording" onPress={() => leaveAction.run(discardDraft)} />
    </Sheet>
  );
}
