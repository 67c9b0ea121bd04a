import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";

type FieldGroupProps = { children: ReactNode };

export function FieldGroup({ children }: FieldGroupProps): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: spacing.gutter },
});
