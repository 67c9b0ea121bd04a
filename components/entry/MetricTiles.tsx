import chunk from "lodash/chunk";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { WELLBEING_RATINGS, type RatingName } from "../../constants/ratings";
import { spacing } from "../../constants/theme";
import type { Metrics } from "../../types/journal";
import { MetricTile } from "./MetricTile";

const RATING_NAMES: RatingName[] = ["performance", ...WELLBEING_RATINGS];
const MIN_COLUMN_WIDTH = 66;
const TILE_GAP = 6;

type MetricTilesProps = { metrics: Metrics };

/** Five tiles fit a 375-point screen. On a narrower screen, or with larger text, they divide evenly into rows. */
export function MetricTiles({ metrics }: MetricTilesProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const names = RATING_NAMES.filter((name) => metrics[name] !== null);
  const maxColumnCount = Math.floor((width - 2 * spacing.gutter) / (MIN_COLUMN_WIDTH * fontScale));
  const rowCount = Math.ceil(names.length / Math.max(maxColumnCount, 1));

  return (
    <View style={styles.grid}>
      {chunk(names, Math.ceil(names.length / rowCount)).map((rowNames) => (
        <View key={rowNames[0]} style={styles.row}>
          {rowNames.map((name) => (
            <MetricTile key={name} name={name} metrics={metrics} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: TILE_GAP },
  row: { flexDirection: "row", gap: TILE_GAP },
});
