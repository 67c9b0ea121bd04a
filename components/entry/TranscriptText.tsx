import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { splitAtQuotes } from "../../utils/highlights";
import { Text } from "../ui/Text";

type TranscriptTextProps = { transcript: string; evidence: string[] };

export function TranscriptText({ transcript, evidence }: TranscriptTextProps): ReactElement {
  if (transcript === "") {
    return (
      <Text variant="secondary" color="textSecondary">
        We heard no words in this recording, so your feedback comes from your ratings. Tap Edit to add what you said.
      </Text>
    );
  }

  return (
    <Text selectable testID="transcript" variant="transcript">
      {splitAtQuotes(transcript, evidence).map(({ text, isQuoted }, index) => (
        <Text key={index} variant="transcript" style={isQuoted && styles.quote}>
          {text}
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  quote: { backgroundColor: colors.accentHighlight },
});
