import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type ColorName } from "../../constants/theme";
import { SectionLabel } from "./SectionLabel";

type CardHeaderProps = { title: string; color?: ColorName; accessory: ReactNode };

export function CardHeader({ title, color, accessory }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <SectionLabel color={color}>{title}</SectionLabel>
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
    gap: spacing.sm,
  },
});
