import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useJournalState, useSyncStatus } from "../../context/MemberContext";
import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { isSyncAvailable } from "../../stores/syncStatusStore";
import { formatCount } from "../../utils/formatCount";
import { formatTranscriptExport } from "../../utils/transcriptExport";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const SHARE_ERROR = {
  title: "The export didn't open",
  message: "Check that this phone has free space, then try again.",
};

type ExportSheetProps = { isOpen: boolean; onClose: () => void };

export function ExportSheet({ isOpen, onClose }: ExportSheetProps): ReactElement {
  const { fileSharer } = useServices();
  const entries = useJournalState((state) => state.entries);
  const isReadingStorage = useJournalState((state) => state.status === "loading");
  const hasCaughtUp = useSyncStatus((status) => status.hasCaughtUp);
  const canSync = useSyncStatus(isSyncAvailable);

  const isLoading = isReadingStorage || (canSync && !hasCaughtUp);
  const shareLabel =
    entries.length === 0 ? "No entries to share yet" : `Share ${formatCount(entries.length, "entry", "entries")}`;

  const shareAction = useAsyncAction(async () => {
    await fileSharer.shareText(formatTranscriptExport(entries));
    onClose();
  }, SHARE_ERROR);

  return (
    <Sheet title="Export your words" isOpen={isOpen} onClose={onClose}>
      <Text color="textSecondary">
        One text file with the date, sport and transcript of every entry. Recordings are not included.
      </Text>
      {!canSync && !hasCaughtUp && (
        <Notice
          tone="neutral"
          title="From this phone only"
          message="We can't sync right now, so entries that haven't reached this phone are left out."
        />
      )}
      {shareAction.error && <Notice {...shareAction.error} />}
      <Button
        icon={Share}
        label={isLoading ? "Loading your journal" : shareLabel}
        isBusy={isLoading || shareAction.isBusy}
        isDisabled={entries.length === 0}
        onPress={shareAction.run}
      />
    </Sheet>
  );
}
