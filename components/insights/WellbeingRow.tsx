import type { LucideIcon } from "lucide-react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { RATING_SCALES, type RatingName } from "../../constants/ratings";
import { colors, radii, spacing, type ColorName } from "../../constants/theme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** A smaller change is within everyday variation, so it is not coloured. */
const MIN_HIGHLIGHTED_CHANGE = 0.25;

type Change = { text: string; spokenText: string; color: ColorName; icon?: LucideIcon };

function describeChange(rating: RatingName, difference: number): Change {
  if (difference === 0) {
    return { text: "Same", spokenText: "unchanged", color: "textTertiary" };
  }

  const text = Math.abs(difference).toFixed(1);
  const isHigher = difference > 0;
  const isBetter = rating === "soreness" ? !isHigher : isHigher;
  const highlightColor = isBetter ? "success" : "danger";

  return {
    text,
    spokenText: `${isHigher ? "up" : "down"} ${text}, ${isBetter ? "better" : "worse"}`,
    color: Math.abs(difference) < MIN_HIGHLIGHTED_CHANGE ? "textTertiary" : highlightColor,
    icon: isHigher ? ArrowUp : ArrowDown,
  };
}

type WellbeingRowProps = { rating: RatingName; average: number; previousAverage: number | null };

export function WellbeingRow({ rating, average, previousAverage }: WellbeingRowProps): ReactElement {
  const { label, icon, maximum } = RATING_SCALES[rating];
  const change = previousAverage === null ? null : describeChange(rating, average - previousAverage);
  const averageText = `${label} averaged ${average.toFixed(1)} of ${maximum}`;
  const getBarLength = (value: number): DimensionValue => `${(100 * value) / maximum}%`;

  return (
    <View accessible role="img" aria-label={change ? `${averageText}, ${change.spokenText}` : averageText}>
      <View style={styles.titleRow}>
        <Icon icon={icon} size={18} />
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
        <View style={styles.values}>
          {change && (
            <View style={styles.change}>
              {change.icon && <Icon icon={change.icon} color={change.color} size={13} />}
              <Text variant="captionStrong" color={change.color}>
                {change.text}
              </Text>
            </View>
          )}
          <Text variant="heading" style={styles.average}>
            {average.toFixed(1)}
          </Text>
        </View>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: getBarLength(average) }]} />
        {previousAverage !== null && <View style={[styles.previousMarker, { left: getBarLength(previousAverage) }]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  label: { flexGrow: 1 },
  values: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  change: { flexDirection: "row", alignItems: "center" },
  average: { fontVariant: ["tabular-nums"] },
  track: {
    justifyContent: "center",
    marginTop: spacing.sm,
    backgroundColor: colors.divider,
    borderRadius: radii.round,
  },
  bar: { height: 4, backgroundColor: colors.accent, borderRadius: radii.round },
  previousMarker: { position: "absolute", width: 2, height: 10, marginLeft: -1, backgroundColor: colors.textSecondary },
});
