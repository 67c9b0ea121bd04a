import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ENTRY_TYPE_DETAILS } from "../../constants/entryTypes";
import { spacing } from "../../constants/theme";
import type { LocalEntry } from "../../types/journal";
import { formatLocalTime } from "../../utils/dates";
import { getSport } from "../../utils/sports";
import { Icon } from "../ui/Icon";
import { IconBadge } from "../ui/IconBadge";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type DayEntryRowProps = { entry: LocalEntry; isDrop: boolean };

export function DayEntryRow({ entry, isDrop }: DayEntryRowProps): ReactElement {
  const { label, icon } = ENTRY_TYPE_DETAILS[entry.type];

  return (
    <Touchable onPress={() => router.navigate(`/entry/${entry.id}`)} style={styles.row}>
      <IconBadge icon={icon} tone={isDrop ? "danger" : "accent"} size={36} />
      <View style={styles.body}>
        <Text variant="secondaryStrong">
          {getSport(entry.sportId).name} · {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatLocalTime(entry.recordedAt)}
          {entry.performance !== null && ` · performance ${entry.performance}`}
          {isDrop && " · drop"}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textTertiary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  body: { flex: 1 },
});
