import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { spacing, type ColorName } from "../../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type TextButtonProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorName;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
  align?: ViewStyle["alignSelf"];
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = "accent",
  leadingIcon,
  trailingIcon,
  align = "center",
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={[styles.button, { alignSelf: align }]}>
      {leadingIcon && <Icon icon={leadingIcon} color={color} size={15} />}
      <Text variant="secondaryStrong" color={color} align={align === "center" ? "center" : "auto"} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xs, maxWidth: "100%" },
  label: { flexShrink: 1, minWidth: 0 },
});
