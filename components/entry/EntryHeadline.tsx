import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ENTRY_TYPE_DETAILS } from "../../constants/entryTypes";
import { spacing } from "../../constants/theme";
import type { LocalEntry } from "../../types/journal";
import { formatLocalTime } from "../../utils/dates";
import { getSport } from "../../utils/sports";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";

type EntryHeadlineProps = { entry: LocalEntry; text: string; label?: string };

export function EntryHeadline({
  entry,
  text,
  label = formatLocalTime(entry.recordedAt),
}: EntryHeadlineProps): ReactElement {
  const overline = [getSport(entry.sportId).name, ENTRY_TYPE_DETAILS[entry.type].label, label].join(" · ");

  useAnnouncement(text);

  return (
    <View style={styles.headline}>
      <SectionLabel color="accent">{overline}</SectionLabel>
      <Text variant="learning">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.sm, paddingTop: spacing.xs },
});
