import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { MAX_RECORDING_SEC } from "../../constants/limits";
import { colors, radii, spacing } from "../../constants/theme";
import type { MeterStore } from "../../stores/meterStore";
import { formatDuration } from "../../utils/dates";
import { ProgressRing } from "../ui/ProgressRing";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type CountdownProps = { meterStore: MeterStore; onStop: () => void };

export function Countdown({ meterStore, onStop }: CountdownProps): ReactElement {
  const remainingSec = useStore(meterStore, (state) => MAX_RECORDING_SEC - state.elapsedSec);

  return (
    <View style={styles.container}>
      <Text role="timer" aria-label={`${remainingSec} seconds left`} variant="numeral">
        {formatDuration(remainingSec)}
      </Text>
      <Touchable aria-label="Stop recording" onPress={onStop}>
        <ProgressRing size={104} progress={remainingSec / MAX_RECORDING_SEC}>
          <View style={styles.button}>
            <View style={styles.stopSymbol} />
          </View>
        </ProgressRing>
      </Touchable>
      <Text aria-hidden variant="caption" color="textSecondary">
        Tap to finish
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: spacing.md },
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: 80,
    height: 80,
    backgroundColor: colors.accentSurface,
    borderRadius: radii.round,
  },
  stopSymbol: { width: 26, height: 26, backgroundColor: colors.accent, borderRadius: 7 },
});
