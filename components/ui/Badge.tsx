import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, type ColorName } from "../../constants/theme";
import { Text } from "./Text";

type BadgeProps = { label: string; color?: ColorName };

export function Badge({ label, color = "textSecondary" }: BadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.raised,
    borderRadius: radii.round,
  },
});
