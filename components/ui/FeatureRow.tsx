import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";

type FeatureRowProps = { icon: LucideIcon; text: string };

export function FeatureRow({ icon, text }: FeatureRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} />
      <Text color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  text: { flex: 1 },
});
