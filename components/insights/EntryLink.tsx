import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useJournalState } from "../../context/MemberContext";
import { findEntry } from "../../stores/journalStore";
import { formatLocalTime } from "../../utils/dates";
import { formatPeriodDate } from "../../utils/periods";
import { getSport } from "../../utils/sports";
import { TextButton } from "../ui/TextButton";

type EntryLinkProps = {
  entryId: string;
  /** Tells apart two entries of one day. */
  showsTime: boolean;
};

/** Renders nothing for an entry that has not reached this phone yet. */
export function EntryLink({ entryId, showsTime }: EntryLinkProps): ReactElement | null {
  const entry = useJournalState((state) => findEntry(state, entryId));
  if (!entry) {
    return null;
  }

  const weekday = formatPeriodDate(entry.localDate, "dddd");
  const time = showsTime ? ` ${formatLocalTime(entry.recordedAt)}` : "";
  const activities = {
    training: "training",
    competition: getSport(entry.sportId).competitionTerm,
    recovery: "recovery entry",
  };

  return (
    <TextButton
      label={`Open ${weekday}'s${time} ${activities[entry.type]}`}
      trailingIcon={ChevronRight}
      align="flex-start"
      onPress={() => router.navigate(`/entry/${entryId}`)}
    />
  );
}
