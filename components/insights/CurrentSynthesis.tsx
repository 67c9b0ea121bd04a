import type { ReactElement } from "react";
import type { SynthesisPeriod } from "../../api/types";
import { PERIODS } from "../../constants/insights";
import { useJournalState, useSyncStatus } from "../../context/MemberContext";
import type { SynthesisQuery } from "../../hooks/insights/useSynthesis";
import { hasPendingChanges } from "../../sync/synthesisCache";
import { formatDateRange } from "../../utils/periods";
import { RetryNotice } from "../ui/RetryNotice";
import { Skeleton } from "../ui/Skeleton";
import { EntryCountMeter } from "./EntryCountMeter";
import { describeEntryCount, describeEntryThreshold } from "./insightsText";
import { MessageCard } from "./MessageCard";
import { PatternsCard } from "./PatternsCard";
import { SynthesisCard } from "./SynthesisCard";

const OFFLINE_MESSAGE = {
  headline: "Your summary needs a connection.",
  message: "It appears when you are back online. The graph is already up to date.",
};

const PENDING_MESSAGE = {
  headline: "Your summary is on its way.",
  message: "It appears as soon as your latest changes have gone through.",
};

type CurrentSynthesisProps = { period: SynthesisPeriod; today: string; entryCount: number; query: SynthesisQuery };

/** The synthesis of the period that ends today, or the reason why there is none. */
export function CurrentSynthesis({ period, today, entryCount, query }: CurrentSynthesisProps): ReactElement {
  const { synthesis, error, retry } = query;
  const { title, minEntryCount } = PERIODS[period];
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isPending = useJournalState(hasPendingChanges);

  if (entryCount < minEntryCount) {
    return (
      <MessageCard
        title={title}
        headline={describeEntryThreshold(period)}
        message={describeEntryCount(period, entryCount)}
      >
        <EntryCountMeter entryCount={entryCount} requiredCount={minEntryCount} />
      </MessageCard>
    );
  }

  const errorNotice = error && <RetryNotice error={error} onRetry={retry} />;

  if (synthesis) {
    return (
      <>
        {errorNotice}
        <SynthesisCard
          key={period}
          title={synthesis.endDate === today ? title : formatDateRange(synthesis, today)}
          note={isOnline ? undefined : "Updates when you are online"}
          synthesis={synthesis}
        />
        {period === "month" && <PatternsCard patterns={synthesis.patterns} />}
      </>
    );
  }

  if (errorNotice) {
    return errorNotice;
  }
  if (!isOnline) {
    return <MessageCard title={title} {...OFFLINE_MESSAGE} />;
  }
  if (isPending || synthesis === null) {
    return <MessageCard title={title} {...PENDING_MESSAGE} />;
  }
  return <Skeleton label="Loading your summary" blockHeights={[200]} />;
}
