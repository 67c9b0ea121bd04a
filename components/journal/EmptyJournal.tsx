import CloudOff from "lucide-react-native/icons/cloud-off";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useJournal, useJournalState } from "../../context/MemberContext";
import { useRestoreStatus } from "../../hooks/useRestoreStatus";
import { EmptyState } from "../ui/EmptyState";
import { IconBadge } from "../ui/IconBadge";
import { Skeleton } from "../ui/Skeleton";
import { TextButton } from "../ui/TextButton";

/** Says why the list has no rows: no match, still loading, not yet restored, or no entries at all. */
export function EmptyJournal(): ReactElement | null {
  const { syncEngine } = useJournal();
  const hasEntries = useJournalState((state) => state.entries.length > 0);
  const hasDrafts = useJournalState((state) => state.drafts.length > 0);
  const restoreStatus = useRestoreStatus();

  if (hasEntries) {
    return (
      <EmptyState
        illustration={<IconBadge icon={Search} size={64} />}
        title="Nothing matches"
        message="Try fewer words, or clear a filter."
      />
    );
  }

  if (restoreStatus === "loading") {
    return <Skeleton label="Loading your journal" blockHeights={[94, 94, 94, 94]} />;
  }

  if (restoreStatus === "stalled") {
    return (
      <EmptyState
        illustration={<IconBadge icon={CloudOff} size={64} />}
        title="Your journal is on its way"
        message="Earlier entries appear once we can reach them. You can still record."
        action={<TextButton label="Try again" onPress={syncEngine.resume} />}
      />
    );
  }

  if (hasDrafts) {
    return null;
  }

  return (
    <EmptyState
      title="Your first entry takes 60 seconds"
      message="Three short prompts, in your own voice. Nothing to type."
    />
  );
}
