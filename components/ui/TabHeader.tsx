import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { Text } from "./Text";

type TabHeaderProps = { overline: string; title: string; action?: ReactNode };

export function TabHeader({ overline, title, action }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="label" color="textTertiary">
          {overline}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.md,
  },
  titles: { flexShrink: 1 },
});
