import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { Icon } from "../ui/Icon";

const SLOT_SIZE = 26;

type EntryCountMeterProps = { entryCount: number; requiredCount: number };

/** Decorative: the text beside it states both counts. */
export function EntryCountMeter({ entryCount, requiredCount }: EntryCountMeterProps): ReactElement {
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: requiredCount }, (_, index) => (
        <View key={index} style={[styles.slot, index < entryCount ? tones.accent.surface : styles.emptySlot]}>
          {index < entryCount && <Icon icon={Check} color="accent" size={14} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", gap: spacing.xs, paddingVertical: spacing.xs },
  slot: {
    alignItems: "center",
    justifyContent: "center",
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  emptySlot: { borderColor: colors.accentBorder, borderStyle: "dashed" },
});
