import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { spacing } from "../../constants/theme";
import type { MeterStore } from "../../stores/meterStore";
import { Waveform } from "../ui/Waveform";
import { useIsCompactHeight } from "../ui/useIsCompactHeight";

type LiveWaveformProps = { meterStore: MeterStore };

export function LiveWaveform({ meterStore }: LiveWaveformProps): ReactElement {
  const levels = useStore(meterStore, (state) => state.levels);
  const height = useIsCompactHeight() ? 72 : 120;

  return (
    <View style={styles.container}>
      <Waveform levels={levels} height={height} barWidth={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
});
