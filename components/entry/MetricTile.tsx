import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RATING_SCALES, type RatingName } from "../../constants/ratings";
import { spacing } from "../../constants/theme";
import type { Metrics } from "../../types/journal";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

type MetricTileProps = { name: RatingName; metrics: Metrics };

export function MetricTile({ name, metrics }: MetricTileProps): ReactElement {
  const { label, shortLabel, maximum } = RATING_SCALES[name];
  const hoursText = name === "sleepQuality" && metrics.sleepHours !== null ? ` ${metrics.sleepHours} h` : "";

  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${metrics[name]} of ${maximum}${hoursText}`}
      style={hoursText === "" ? styles.cell : styles.wideCell}
    >
      <Card style={styles.tile}>
        <Text variant="subtitle">
          {metrics[name]}
          <Text variant="caption" color="textTertiary">
            /{maximum}
          </Text>
        </Text>
        <Text variant="caption" color="textSecondary">
          {shortLabel}
          {hoursText}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  wideCell: { flex: 1.25 },
  tile: { alignItems: "center", gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
