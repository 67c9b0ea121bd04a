import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useEarlierWeeks } from "../../hooks/insights/useEarlierWeeks";
import { useToday } from "../../hooks/useToday";
import { formatDateRange } from "../../utils/periods";
import { RetryNotice } from "../ui/RetryNotice";
import { Skeleton } from "../ui/Skeleton";
import { EmptyWeekList } from "./EmptyWeekList";
import { SynthesisCard } from "./SynthesisCard";

export function WeekList(): ReactElement {
  const today = useToday();
  const { weeks, hasMore, nextPageAction } = useEarlierWeeks();
  const { error, isBusy, run: loadNextPage } = nextPageAction;

  if (weeks.length === 0 && error === null) {
    return <EmptyWeekList reason={hasMore ? "loading" : "none"} />;
  }

  return (
    <FlashList
      testID="week-list"
      data={weeks}
      keyExtractor={(week) => week.id}
      renderItem={({ item: week }) => (
        <View style={styles.row}>
          <SynthesisCard
            // A recycled row must not inherit another week's expanded state.
            key={week.id}
            title={formatDateRange(week, today)}
            note={`${week.entryCount} entries`}
            synthesis={week}
          />
        </View>
      )}
      ListFooterComponent={
        <>
          {error && <RetryNotice error={error} onRetry={loadNextPage} />}
          {isBusy && <Skeleton label="Loading more weeks" blockHeights={[200]} />}
        </>
      }
      onEndReached={hasMore && error === null ? () => loadNextPage() : undefined}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.md },
});
