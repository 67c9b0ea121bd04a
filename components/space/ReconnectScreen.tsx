import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import shuffle from "lodash/shuffle";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RECONNECT_PROMPTS } from "../../constants/spaceContent";
import { spacing, typography } from "../../constants/theme";
import { Button } from "../ui/Button";
import { TextButton } from "../ui/TextButton";
import { AnnouncedText } from "./AnnouncedText";
import { ExerciseScreen } from "./ExerciseScreen";
import { Fade } from "./Fade";
import { MoonIllustration } from "./MoonIllustration";

const PROMPT_DURATION_MS = 12_000;
/** Room for the longest prompt, so that the illustration does not move when the prompt changes. */
const RESERVED_LINE_COUNT = 4;

export function ReconnectScreen(): ReactElement {
  const { height } = useWindowDimensions();
  const [prompts] = useState(() => shuffle(RECONNECT_PROMPTS));
  const [promptIndex, setPromptIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const nextPromptIndex = (promptIndex + 1) % prompts.length;

  useEffect(() => {
    if (!isPaused) {
      const timer = setTimeout(() => setPromptIndex(nextPromptIndex), PROMPT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isPaused, nextPromptIndex]);

  function showNextPrompt(): void {
    void impactAsync(ImpactFeedbackStyle.Soft);
    setPromptIndex(nextPromptIndex);
  }

  const footer = (
    <>
      <Button tone="space" label="Another question" onPress={showNextPrompt} />
      <TextButton
        color="textSecondary"
        label={isPaused ? "Keep them coming" : "Stay with this one"}
        leadingIcon={isPaused ? Play : Pause}
        onPress={() => setIsPaused(!isPaused)}
      />
    </>
  );

  return (
    <ExerciseScreen title="Reconnect" footer={footer}>
      <Fade style={styles.content}>
        <MoonIllustration diameter={height / 10} elevation={1} />
        <View style={styles.prompt}>
          <AnnouncedText
            variant="prompt"
            text={prompts[promptIndex] ?? ""}
            lifetimeMs={isPaused ? undefined : PROMPT_DURATION_MS}
          />
        </View>
      </Fade>
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  prompt: { justifyContent: "center", minHeight: RESERVED_LINE_COUNT * typography.prompt.lineHeight },
});
