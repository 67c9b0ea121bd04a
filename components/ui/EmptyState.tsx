import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { Logo } from "./Logo";
import { Text } from "./Text";

type EmptyStateProps = { title: string; message: string; illustration?: ReactNode; action?: ReactNode };

export function EmptyState({ title, message, illustration = <Logo />, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <Text role="heading" variant="prompt" align="center" style={styles.title}>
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
  title: { maxWidth: 280, marginTop: spacing.md },
  message: { maxWidth: 280 },
});
