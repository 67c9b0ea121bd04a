import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type ColorName } from "../../constants/theme";
import { SectionLabel } from "./SectionLabel";
import { Text } from "./Text";

type CardHeaderProps = { title: string; color?: ColorName; note?: string; accessory?: ReactNode };

export function CardHeader({ title, color, note, accessory }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <SectionLabel color={color}>{title}</SectionLabel>
      {note !== undefined && (
        <Text variant="caption" color="textTertiary">
          {note}
        </Text>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
