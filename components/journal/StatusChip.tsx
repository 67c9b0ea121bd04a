import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, MAX_FIXED_FONT_SCALE, radii, spacing, type ColorName } from "../../constants/theme";
import type { LocalEntry } from "../../types/journal";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

type Appearance = { label: string; icon: LucideIcon; color: ColorName; fill: ColorName; iconColor?: ColorName };

const APPEARANCES: Record<LocalEntry["status"], Appearance> = {
  recorded: { label: "Recorded", icon: CloudOff, color: "accent", fill: "accentSurface" },
  uploaded: { label: "Uploaded", icon: CloudCheck, color: "accent", fill: "accentSurface" },
  transcribed: { label: "Transcribed", icon: PenLine, color: "accent", fill: "accentSurface" },
  analysed: { label: "Analysed", icon: Check, color: "textSecondary", fill: "raised", iconColor: "success" },
  failed: { label: "Failed", icon: CircleAlert, color: "danger", fill: "dangerSurface" },
};

type StatusChipProps = { status: LocalEntry["status"] };

export function StatusChip({ status }: StatusChipProps): ReactElement {
  const { label, icon, color, fill, iconColor = color } = APPEARANCES[status];

  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={iconColor} size={13} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
});
