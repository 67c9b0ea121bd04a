import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";

type ChipGroupProps = { children: ReactNode };

export function ChipGroup({ children }: ChipGroupProps): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
