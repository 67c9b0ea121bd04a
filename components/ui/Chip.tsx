import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  icon?: LucideIcon;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  icon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const color = isSelected ? "accent" : "textSecondary";

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && tones.accent.surface]}
    >
      <Text variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon icon={icon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    backgroundColor: colors.raised,
    borderColor: colors.raised,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
