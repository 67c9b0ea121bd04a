import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RATING_SCALES, WELLBEING_RATINGS, type RatingName } from "../../constants/ratings";
import { spacing } from "../../constants/theme";
import type { Metrics } from "../../types/journal";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

const RATING_NAMES: RatingName[] = ["performance", ...WELLBEING_RATINGS];

/** Five tiles fit a 390-point screen. On a narrower screen, or with larger text, they wrap. */
const MIN_TILE_WIDTH = 60;

type MetricTilesProps = { metrics: Metrics };

export function MetricTiles({ metrics }: MetricTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {RATING_NAMES.filter((name) => metrics[name] !== null).map((name) => {
        const { label, shortLabel, maximum } = RATING_SCALES[name];
        const hoursText = name === "sleepQuality" && metrics.sleepHours !== null ? ` ${metrics.sleepHours} h` : "";

        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`${label} ${metrics[name]} of ${maximum}${hoursText}`}
            style={[styles.cell, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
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
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  cell: { flexGrow: 1 },
  tile: { alignItems: "center", gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
