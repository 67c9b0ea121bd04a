import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ENTRY_TYPE_DETAILS } from "../../constants/entryTypes";
import { getFailureMessage } from "../../constants/errorMessages";
import { spacing } from "../../constants/theme";
import { useSyncStatus } from "../../context/MemberContext";
import type { LocalEntry } from "../../types/journal";
import { formatLocalTime } from "../../utils/dates";
import { getSport } from "../../utils/sports";
import { Card } from "../ui/Card";
import { IconBadge } from "../ui/IconBadge";
import { Text } from "../ui/Text";
import { StatusChip } from "./StatusChip";

function getSummary({ status, summary, failReason }: LocalEntry, isOnline: boolean): string {
  if (failReason !== null) {
    return `${getFailureMessage(failReason).title}.`;
  }
  if (status === "recorded") {
    return isOnline ? "Saved. Uploading…" : "Uploads when you are online.";
  }
  return status === "analysed" && summary !== null ? summary : "Your feedback is on its way.";
}

type EntryRowProps = { entry: LocalEntry };

export const EntryRow = memo(function EntryRow({ entry }: EntryRowProps): ReactElement {
  const summary = useSyncStatus(({ isOnline }) => getSummary(entry, isOnline));
  const { label, icon } = ENTRY_TYPE_DETAILS[entry.type];

  return (
    <Card onPress={() => router.navigate(`/entry/${entry.id}`)} style={styles.card}>
      <IconBadge icon={icon} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="heading">{getSport(entry.sportId).name}</Text>
          <StatusChip status={entry.status} />
        </View>
        <Text variant="caption" color="textSecondary">
          {label} · {formatLocalTime(entry.recordedAt)}
        </Text>
        <Text variant="summary" numberOfLines={2} style={styles.summary}>
          {summary}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingVertical: spacing.md },
  body: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  summary: { marginTop: spacing.xs },
});
