import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Drop } from "../../api/types";
import { CHART_SERIES } from "../../constants/insights";
import { RATING_SCALES } from "../../constants/ratings";
import { colors, radii, spacing } from "../../constants/theme";
import type { LocalEntry } from "../../types/journal";
import { getAverage } from "../../utils/periodStatistics";
import { Text } from "../ui/Text";
import { DayEntryRow } from "./DayEntryRow";

type DayDetailsProps = { entries: LocalEntry[]; drops: Drop[] };

export function DayDetails({ entries, drops }: DayDetailsProps): ReactElement {
  return (
    <View style={styles.details}>
      <View style={styles.tiles}>
        {CHART_SERIES.map(({ rating, label, color }) => {
          const { maximum, shortLabel } = RATING_SCALES[rating];
          const average = getAverage(entries, rating);
          const valueText = average === null ? "not rated" : `${average} of ${maximum}`;

          return (
            <View key={rating} accessible role="img" aria-label={`${label} ${valueText}`} style={styles.tile}>
              <Text variant="subtitle" color={color}>
                {average ?? "–"}
                <Text variant="caption" color="textSecondary">
                  /{maximum}
                </Text>
              </Text>
              <Text variant="caption" color="textSecondary">
                {shortLabel}
              </Text>
            </View>
          );
        })}
      </View>
      {entries.map((entry) => (
        <DayEntryRow key={entry.id} entry={entry} isDrop={drops.some((drop) => drop.entryIds[0] === entry.id)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.md },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingBottom: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    minWidth: "30%",
    padding: spacing.sm,
    backgroundColor: colors.raised,
    borderRadius: radii.control,
  },
});
