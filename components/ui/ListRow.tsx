import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ListRowProps = { icon: LucideIcon; label: string; onPress: () => void; value?: string; isDestructive?: boolean };

export function ListRow({ icon, label, onPress, value, isDestructive = false }: ListRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon icon={icon} color={isDestructive ? "danger" : "textSecondary"} />
      <View style={styles.text}>
        <Text color={isDestructive ? "danger" : "textPrimary"}>{label}</Text>
        {value !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="textTertiary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: sizes.control },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
