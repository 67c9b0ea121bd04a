import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/theme";
import { useJournal } from "../../context/MemberContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { formatDateHeading } from "../../utils/dates";
import type { JournalRow } from "../../utils/journalRows";
import { SectionLabel } from "../ui/SectionLabel";
import { DraftCards } from "./DraftCards";
import { EmptyJournal } from "./EmptyJournal";
import { EntryRow } from "./EntryRow";
import { RECORD_BUTTON_AREA_HEIGHT } from "./RecordButton";

type EntryListProps = { rows: JournalRow[]; today: string; onEndReached: () => void };

export function EntryList({ rows, today, onEndReached }: EntryListProps): ReactElement {
  const refreshAction = useAsyncAction(useJournal().syncEngine.resume);

  const refreshControl = (
    <RefreshControl
      refreshing={refreshAction.isBusy}
      onRefresh={refreshAction.run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );

  if (rows.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.content, styles.emptyContent]}>
        <DraftCards today={today} />
        <EmptyJournal />
      </ScrollView>
    );
  }

  return (
    <FlashList
      testID="entry-list"
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) => (
        <View style={[styles.row, row.kind === "date" && styles.dateRow]}>
          {row.kind === "date" ? (
            <SectionLabel>{formatDateHeading(row.id, today)}</SectionLabel>
          ) : (
            <EntryRow entry={row} />
          )}
        </View>
      )}
      ListHeaderComponent={<DraftCards today={today} />}
      // The default keeps the visible rows in position, which would put a new entry above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: RECORD_BUTTON_AREA_HEIGHT },
  emptyContent: { flexGrow: 1 },
  row: { paddingBottom: spacing.md },
  dateRow: { paddingTop: spacing.xs },
});
