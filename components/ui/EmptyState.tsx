import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { Logo } from "./Logo";
import { Text } from "./Text";
import { useIsCompactHeight } from "./useIsCompactHeight";

type EmptyStateProps = { title: string; message: string; illustration?: ReactNode; action?: ReactNode };

export function EmptyState({ title, message, illustration = <Logo />, action }: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactHeight();

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {illustration}
      <Text
        role="heading"
        variant={isCompact ? "learning" : "prompt"}
        align="center"
        style={[styles.title, isCompact && styles.compactTitle]}
      >
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compactContainer: { gap: spacing.sm, paddingVertical: spacing.sm },
  title: { maxWidth: 280, marginTop: spacing.md },
  compactTitle: { maxWidth: 220 },
  message: { maxWidth: 280 },
});
