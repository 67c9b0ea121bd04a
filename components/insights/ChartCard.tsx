import { selectionAsync } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import type { Drop } from "../../api/types";
import { spacing } from "../../constants/theme";
import { formatPeriodDate } from "../../utils/periods";
import { getAverage, hasEntries, type PeriodDay } from "../../utils/periodStatistics";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { Text } from "../ui/Text";
import { ChartLegend } from "./ChartLegend";
import { DayDetails } from "./DayDetails";
import { DayStepper } from "./DayStepper";
import { TrendChart } from "./TrendChart";

type ChartCardProps = { days: PeriodDay[]; drops: Drop[] };

export function ChartCard({ days, drops }: ChartCardProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const loggedDays = days.filter(hasEntries);
  const selectedDay = loggedDays.find(({ date }) => date === selectedDate);
  const entries = days.flatMap((day) => day.entries);
  const averagePerformance = getAverage(entries, "performance");
  const ratedEntryCount = entries.filter((entry) => entry.performance !== null).length;

  function selectDay({ date }: PeriodDay): void {
    void selectionAsync();
    AccessibilityInfo.announceForAccessibility(formatPeriodDate(date, "dddd D MMMM"));
    setSelectedDate(date);
  }

  return (
    <Card style={styles.card}>
      {averagePerformance === null ? (
        <View accessible>
          <Text variant="heading">No performance ratings</Text>
          <Text variant="secondary" color="textSecondary">
            Rate your next session to add its line.
          </Text>
        </View>
      ) : (
        <View accessible style={styles.headline}>
          <Text variant="title">{averagePerformance.toFixed(1)}</Text>
          <Text variant="secondary" color="textSecondary" style={styles.caption}>
            average performance in&nbsp;{ratedEntryCount}&nbsp;{ratedEntryCount === 1 ? "entry" : "entries"}
          </Text>
        </View>
      )}
      <TrendChart days={days} drops={drops} selectedDay={selectedDay} onSelectDay={selectDay} />
      <ChartLegend />
      <View>
        <Divider />
        <DayStepper loggedDays={loggedDays} selectedDay={selectedDay} onSelectDay={selectDay} />
        {selectedDay && <DayDetails entries={selectedDay.entries} drops={drops} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  caption: { flexShrink: 1 },
});
