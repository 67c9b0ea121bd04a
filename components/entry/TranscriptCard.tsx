import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import type { LocalEntry } from "../../types/journal";
import { Card } from "../ui/Card";
import { SectionLabel } from "../ui/SectionLabel";
import { TextButton } from "../ui/TextButton";
import { AudioPlayer } from "./AudioPlayer";
import { TranscriptText } from "./TranscriptText";

type TranscriptCardProps = { entry: LocalEntry };

export function TranscriptCard({ entry }: TranscriptCardProps): ReactElement {
  const { id, transcript, failReason, insight } = entry;
  const isEditable = transcript !== null || failReason === "transcription_failed";

  return (
    <Card>
      <View style={[styles.header, isEditable && styles.headerWithButton]}>
        <SectionLabel>Your words</SectionLabel>
        {isEditable && (
          <TextButton
            label="Edit"
            accessibilityLabel="Edit your words"
            leadingIcon={Pencil}
            onPress={() => router.navigate(`/entry/${id}/transcript`)}
          />
        )}
      </View>
      <AudioPlayer entry={entry} />
      {transcript !== null && <TranscriptText transcript={transcript} evidence={insight?.suggestionEvidence ?? []} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  headerWithButton: { marginVertical: -spacing.md },
});
