import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";

type WaveformProps = {
  /** One bar for each level, from 0 to 1. */
  levels: number[];
  height: number;
  barWidth: number;
  /** The share of bars, from the left, in the accent colour. */
  progress?: number;
};

export function Waveform({ levels, height, barWidth, progress = 1 }: WaveformProps): ReactElement {
  return (
    <View aria-hidden style={[styles.waveform, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < progress * levels.length && styles.activeBar,
            { width: barWidth, height: Math.max(barWidth, level * height) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 1 },
  bar: { flexShrink: 1, backgroundColor: colors.outline, borderRadius: radii.round },
  activeBar: { backgroundColor: colors.accent },
});
