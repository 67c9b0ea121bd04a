import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radii, sizes, spacing, tones, type Tone } from "../../constants/theme";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonProps = {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  tone = "accent",
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { color, surface } = tones[tone];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, surface]}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon icon={icon} color={color} />}
      <Text variant="heading" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
