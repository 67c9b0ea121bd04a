import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MAX_TRANSCRIPT_LENGTH } from "../../constants/limits";
import { typography } from "../../constants/theme";
import { useJournal } from "../../context/MemberContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import type { LocalEntry } from "../../types/journal";
import { DiscardChangesSheet } from "../navigation/DiscardChangesSheet";
import { Button } from "../ui/Button";
import { navigateBack, NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

function validateTranscript(transcript: string): string | undefined {
  if (transcript === "") {
    return "Write at least a few words. To remove everything, delete the entry.";
  }
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) {
    return `That is ${transcript.length} characters. An entry holds up to ${MAX_TRANSCRIPT_LENGTH}.`;
  }
  return undefined;
}

type TranscriptEditScreenProps = { entry: LocalEntry };

export function TranscriptEditScreen({ entry }: TranscriptEditScreenProps): ReactElement {
  const journal = useJournal();
  const storedTranscript = entry.transcript ?? "";
  const [text, setText] = useState(storedTranscript);

  const transcript = text.trim();
  const hasChanges = transcript !== storedTranscript;
  const fieldError = hasChanges ? validateTranscript(transcript) : undefined;
  const leaveGuard = useLeaveGuard(hasChanges);

  const saveAction = useAsyncAction(async () => {
    await journal.editTranscript(entry.id, transcript);
    leaveGuard.leaveScreen(navigateBack);
  });

  return (
    <Screen
      header={<NavigationHeader title="Edit your words" />}
      footer={
        <>
          {saveAction.error && <Notice {...saveAction.error} />}
          <Button
            label="Save changes"
            isDisabled={!hasChanges || fieldError !== undefined}
            isBusy={saveAction.isBusy}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <Text variant="secondary" color="textSecondary">
        Fix anything we misheard. Your feedback updates when you save.
      </Text>
      <TextField
        autoFocus
        multiline
        isLabelHidden
        label="Your words"
        value={text}
        onChangeText={setText}
        error={fieldError}
        style={styles.input}
      />
      <DiscardChangesSheet leaveGuard={leaveGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.transcript, height: 240 },
});
