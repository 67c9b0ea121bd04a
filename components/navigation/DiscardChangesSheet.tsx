import type { ReactElement } from "react";
import type { LeaveGuard } from "../../hooks/useLeaveGuard";
import { Button } from "../ui/Button";
import { navigateBack } from "../ui/NavigationHeader";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

type DiscardChangesSheetProps = { leaveGuard: LeaveGuard };

export function DiscardChangesSheet({ leaveGuard }: DiscardChangesSheetProps): ReactElement {
  return (
    <Sheet title="Discard your changes?" isOpen={leaveGuard.isLeaveRequested} onClose={leaveGuard.cancelLeave}>
      <Text color="textSecondary">What you entered here has not been saved.</Text>
      <Button label="Keep editing" onPress={leaveGuard.cancelLeave} />
      <Button tone="danger" label="Discard changes" onPress={() => leaveGuard.leaveScreen(navigateBack)} />
    </Sheet>
  );
}
