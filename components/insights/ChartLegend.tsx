import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { CHART_SERIES } from "../../constants/insights";
import { colors, spacing } from "../../constants/theme";
import { Text } from "../ui/Text";

const SAMPLE_WIDTH = 16;

export function ChartLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {CHART_SERIES.map(({ label, color, dashPattern }) => (
        <View key={label} style={styles.item}>
          <Svg width={SAMPLE_WIDTH} height={2}>
            <Line
              x2={SAMPLE_WIDTH}
              y1={1}
              y2={1}
              stroke={colors[color]}
              strokeWidth={2}
              strokeDasharray={dashPattern}
            />
          </Svg>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: spacing.xs,
    marginHorizontal: -spacing.md,
  },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
