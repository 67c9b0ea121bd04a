import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Mic from "lucide-react-native/icons/mic";
import type { ReactElement } from "react";
import type { SynthesisPeriod } from "../../api/types";
import { PERIODS } from "../../constants/insights";
import { useJournal, useJournalState } from "../../context/MemberContext";
import { useRestoreStatus } from "../../hooks/useRestoreStatus";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconBadge } from "../ui/IconBadge";
import { Skeleton } from "../ui/Skeleton";
import { TextButton } from "../ui/TextButton";
import { EntryCountMeter } from "./EntryCountMeter";
import { describeEntryCount, describeEntryThreshold } from "./insightsText";

type EmptyInsightsProps = { period: SynthesisPeriod; entryCount: number };

/** Says why there is no graph: still loading, not yet restored, or too few entries. */
export function EmptyInsights({ period, entryCount }: EmptyInsightsProps): ReactElement {
  const { syncEngine } = useJournal();
  const hasNeverSynced = useJournalState(({ metadata }) => metadata.revision === 0);
  const restoreStatus = useRestoreStatus();

  if (restoreStatus === "loading") {
    return <Skeleton label="Loading your insights" blockHeights={[320, 220]} />;
  }

  if (restoreStatus === "stalled" && hasNeverSynced) {
    return (
      <EmptyState
        illustration={<IconBadge icon={CloudOff} size={64} />}
        title="Your insights are on their way"
        message="They appear as soon as your earlier entries reach this phone."
        action={<TextButton label="Try again" onPress={syncEngine.resume} />}
      />
    );
  }

  return (
    <EmptyState
      illustration={<IconBadge icon={ChartLine} size={64} />}
      title={describeEntryThreshold(period)}
      message={describeEntryCount(period, entryCount)}
      action={
        <>
          <EntryCountMeter entryCount={entryCount} requiredCount={PERIODS[period].minEntryCount} />
          <Button icon={Mic} label="Log an entry" onPress={() => router.navigate("/record")} />
        </>
      }
    />
  );
}
