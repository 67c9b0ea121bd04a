import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { REFLECT_LINE } from "../../constants/spaceContent";
import { spacing } from "../../constants/theme";
import { Text } from "../ui/Text";
import { AnnouncedText } from "./AnnouncedText";
import { ConcentricRings } from "./ConcentricRings";
import { Fade } from "./Fade";
import { easeToValue } from "./motion";

const INHALE = { instruction: "Breathe in", durationMs: 4_000, expansion: 1 };
const EXHALE = { instruction: "Breathe out", durationMs: 6_000, expansion: 0 };
const BREATH_COUNT = 6;
const LAST_PHASE_INDEX = 2 * BREATH_COUNT - 1;
const EXERCISE_DURATION_MS = BREATH_COUNT * (INHALE.durationMs + EXHALE.durationMs);

type BreathingExerciseProps = { onFinish: () => void };

export function BreathingExercise({ onFinish }: BreathingExerciseProps): ReactElement {
  const [phaseIndex, setPhaseIndex] = useState(0);
  const phase = phaseIndex % 2 === 0 ? INHALE : EXHALE;
  const expansion = useSharedValue(0);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const endPhase = useEffectEvent(() => (phaseIndex === LAST_PHASE_INDEX ? onFinish() : setPhaseIndex(phaseIndex + 1)));

  useEffect(() => {
    void impactAsync(ImpactFeedbackStyle.Soft);
    expansion.set(easeToValue(phase.expansion, phase.durationMs));

    const timer = setTimeout(endPhase, phase.durationMs);
    return () => clearTimeout(timer);
  }, [expansion, phase]);

  return (
    <Fade lifetimeMs={EXERCISE_DURATION_MS} style={styles.exercise}>
      <ConcentricRings expansion={expansion}>
        <AnnouncedText variant="learning" text={phase.instruction} lifetimeMs={phase.durationMs} />
      </ConcentricRings>
      <Text variant="learning" align="center" style={styles.line}>
        {REFLECT_LINE}
      </Text>
    </Fade>
  );
}

const styles = StyleSheet.create({
  exercise: { flexGrow: 1, alignItems: "center", justifyContent: "space-evenly", gap: spacing.lg },
  line: { maxWidth: 260 },
});
