import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_FIXED_FONT_SCALE, spacing } from "../../constants/theme";
import { Text } from "./Text";

type TabHeaderProps = { overline: string; title: string; action?: ReactNode };

export function TabHeader({ overline, title, action }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="label" color="textTertiary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {overline}
        </Text>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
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
