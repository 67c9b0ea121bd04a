import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../constants/theme";
import { Button } from "../ui/Button";
import { navigateBack } from "../ui/NavigationHeader";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { AnnouncedText } from "./AnnouncedText";
import { Fade } from "./Fade";
import { MoonIllustration } from "./MoonIllustration";

type ExerciseEndingProps = { title: string; message: string; repeatLabel: string; onRepeat: () => void };

export function ExerciseEnding({ title, message, repeatLabel, onRepeat }: ExerciseEndingProps): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <Fade style={styles.ending}>
      <View style={styles.message}>
        <MoonIllustration diameter={height / 10} elevation={1} />
        <AnnouncedText variant="prompt" text={title} />
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <Button tone="space" label="Done" onPress={navigateBack} />
      <TextButton color="textSecondary" label={repeatLabel} onPress={onRepeat} />
    </Fade>
  );
}

const styles = StyleSheet.create({
  ending: { flexGrow: 1, gap: spacing.sm },
  message: { flexGrow: 1, justifyContent: "center", gap: spacing.lg, paddingVertical: spacing.lg },
});
