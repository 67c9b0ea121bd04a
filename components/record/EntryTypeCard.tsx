import Mic from "lucide-react-native/icons/mic";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { EntryType } from "../../api/types";
import { ENTRY_TYPE_DETAILS } from "../../constants/entryTypes";
import { spacing } from "../../constants/theme";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconBadge } from "../ui/IconBadge";
import { Text } from "../ui/Text";
import { useIsCompactHeight } from "../ui/useIsCompactHeight";

type EntryTypeCardProps = { type: EntryType; onPress: () => void };

export function EntryTypeCard({ type, onPress }: EntryTypeCardProps): ReactElement {
  const { label, description, icon } = ENTRY_TYPE_DETAILS[type];
  const isCompact = useIsCompactHeight();

  return (
    <Card onPress={onPress} style={[styles.card, isCompact && styles.compactCard]}>
      <IconBadge icon={icon} size={isCompact ? 40 : 52} />
      <View style={styles.text}>
        <Text variant="heading">{label}</Text>
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      </View>
      {!isCompact && <Icon icon={Mic} color="textTertiary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  compactCard: { padding: spacing.md },
  text: { flex: 1, gap: 2 },
});
