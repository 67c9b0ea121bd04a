import { REQUIRED_ACTIVE_DAYS } from "../../constants/limits";
import { useAccount, useJournalState } from "../../context/MemberContext";
import type { SpaceProgress } from "../../types/space";
import { countActiveDays } from "../../utils/activeDays";

export function useSpaceProgress(): SpaceProgress {
  const { progress } = useAccount();
  const isUnlocked = useJournalState(({ metadata }) => progress.spaceUnlocked || metadata.isSpaceUnlocked);
  const isLoading = useJournalState(({ status }) => status === "loading");
  const hasNeverSynced = useJournalState(({ metadata }) => metadata.revision === 0);
  // Counted only while locked, when the journal is still short.
  const localDayCount = useJournalState(({ entries }) => (isUnlocked ? 0 : countActiveDays(entries)));

  if (isUnlocked) {
    return { status: "unlocked" };
  }
  if (isLoading) {
    return { status: "loading" };
  }

  const activeDayCount = hasNeverSynced ? Math.max(progress.activeDayCount, localDayCount) : localDayCount;
  return { status: "locked", activeDayCount: Math.min(activeDayCount, REQUIRED_ACTIVE_DAYS) };
}
