import Ellipsis from "lucide-react-native/icons/ellipsis";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useJournal } from "../../context/MemberContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { LocalEntry } from "../../types/journal";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { navigateBack } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

type EntryMenuProps = { entry: LocalEntry };

export function EntryMenu({ entry }: EntryMenuProps): ReactElement {
  const journal = useJournal();
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const retryAction = useAsyncAction(async () => {
    await journal.retryEntry(entry.id);
    setIsOpen(false);
  });

  const deleteAction = useAsyncAction(async () => {
    await journal.deleteEntry(entry);
    navigateBack();
  });

  function openMenu(): void {
    setIsConfirmingDelete(false);
    setIsOpen(true);
  }

  const error = deleteAction.error ?? retryAction.error;

  return (
    <>
      <IconButton icon={Ellipsis} label="Entry options" onPress={openMenu} />
      <Sheet
        title={isConfirmingDelete ? "Delete this entry?" : "This entry"}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {error && <Notice {...error} />}
        {isConfirmingDelete ? (
          <>
            <Text color="textSecondary">
              The recording, your words and the feedback go for good. If it is your only entry that day, the day no
              longer counts as active.
            </Text>
            <Button tone="danger" label="Delete for good" isBusy={deleteAction.isBusy} onPress={deleteAction.run} />
            <Button tone="neutral" label="Keep it" onPress={() => setIsOpen(false)} />
          </>
        ) : (
          <View>
            {entry.status === "analysed" && (
              <ListRow icon={RefreshCw} label="Retry analysis" onPress={retryAction.run} />
            )}
            <ListRow isDestructive icon={Trash} label="Delete entry" onPress={() => setIsConfirmingDelete(true)} />
          </View>
        )}
      </Sheet>
    </>
  );
}
