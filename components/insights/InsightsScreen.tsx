import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useMemo, useState, type ReactElement } from "react";
import type { SynthesisPeriod } from "../../api/types";
import { PERIODS } from "../../constants/insights";
import { useJournalState } from "../../context/MemberContext";
import { useSynthesis } from "../../hooks/insights/useSynthesis";
import { useToday } from "../../hooks/useToday";
import { formatDateRange, getPeriodRange } from "../../utils/periods";
import { collectPeriodEntries } from "../../utils/periodStatistics";
import { ListCard } from "../ui/ListCard";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { SegmentedControl } from "../ui/SegmentedControl";
import { TabHeader } from "../ui/TabHeader";
import { ChartCard } from "./ChartCard";
import { CurrentSynthesis } from "./CurrentSynthesis";
import { EmptyInsights } from "./EmptyInsights";
import { WellbeingCard } from "./WellbeingCard";

const PERIOD_OPTIONS = [
  { value: "week", label: "7 days" },
  { value: "month", label: "30 days" },
] as const;

const MIN_ENTRY_COUNT = PERIODS.week.minEntryCount;

export function InsightsScreen(): ReactElement {
  const [period, setPeriod] = useState<SynthesisPeriod>("week");
  const today = useToday();
  const journalEntries = useJournalState((state) => state.entries);
  const synthesisQuery = useSynthesis(period);
  const { entries, previousEntries, days } = useMemo(
    () => collectPeriodEntries(journalEntries, period, today),
    [journalEntries, period, today],
  );

  const header = (
    <TabHeader
      overline={formatDateRange(getPeriodRange(period, today), today)}
      title="Insights"
      action={<SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />}
    />
  );

  return (
    <Screen hasTabBar header={header}>
      {entries.length < MIN_ENTRY_COUNT ? (
        <EmptyInsights period={period} entryCount={entries.length} />
      ) : (
        <>
          <ChartCard key={period} days={days} drops={synthesisQuery.synthesis?.drops ?? []} />
          <CurrentSynthesis period={period} today={today} entryCount={entries.length} query={synthesisQuery} />
          <WellbeingCard dayCount={days.length} entries={entries} previousEntries={previousEntries} />
        </>
      )}
      {journalEntries.length >= MIN_ENTRY_COUNT && (
        <ListCard>
          <ListRow icon={CalendarDays} label="Earlier weeks" onPress={() => router.navigate("/earlier-weeks")} />
        </ListCard>
      )}
    </Screen>
  );
}
