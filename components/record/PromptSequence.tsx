import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { colors, MAX_FIXED_FONT_SCALE, radii, sizes, spacing, typography } from "../../constants/theme";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { useIsCompactHeight } from "../ui/useIsCompactHeight";

const PROMPT_DURATION_MS = 20_000;
const FADE_DURATION_MS = 500;
/** Room for the longest prompt, so that the waveform does not move when the prompt changes. */
const RESERVED_LINE_COUNT = 4;

type PromptSequenceProps = { prompts: string[] };

export function PromptSequence({ prompts }: PromptSequenceProps): ReactElement {
  const [promptIndex, setPromptIndex] = useState(0);
  const variant = useIsCompactHeight() ? "learning" : "prompt";
  const isLastPrompt = promptIndex === prompts.length - 1;

  useEffect(() => {
    if (!isLastPrompt) {
      const timer = setTimeout(() => setPromptIndex(promptIndex + 1), PROMPT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isLastPrompt, promptIndex]);

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={`Prompt ${promptIndex + 1} of ${prompts.length}`} style={styles.steps}>
        {prompts.map((prompt, index) => (
          <View
            key={prompt}
            style={[styles.step, index < promptIndex && styles.pastStep, index === promptIndex && styles.currentStep]}
          />
        ))}
      </View>
      <Animated.View
        key={promptIndex}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={[styles.prompt, { minHeight: RESERVED_LINE_COUNT * typography[variant].lineHeight }]}
      >
        <Text variant={variant} align="center" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {prompts[promptIndex]}
        </Text>
      </Animated.View>
      <View style={styles.action}>
        {!isLastPrompt && (
          <TextButton label="Next prompt" trailingIcon={ChevronRight} onPress={() => setPromptIndex(promptIndex + 1)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  steps: { flexDirection: "row", gap: spacing.sm },
  step: { width: 28, height: 3, backgroundColor: colors.outline, borderRadius: radii.round },
  pastStep: { backgroundColor: colors.accentBorder },
  currentStep: { backgroundColor: colors.accent },
  prompt: { justifyContent: "center", paddingTop: spacing.sm },
  action: { minHeight: sizes.touchTarget },
});
