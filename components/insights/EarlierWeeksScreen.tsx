import type { ReactElement } from "react";
import { useJournalState } from "../../context/MemberContext";
import { hasPendingChanges } from "../../sync/synthesisCache";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Screen } from "../ui/Screen";
import { EmptyWeekList } from "./EmptyWeekList";
import { WeekList } from "./WeekList";

export function EarlierWeeksScreen(): ReactElement {
  const isLoading = useJournalState((state) => state.status === "loading");
  const isPending = useJournalState(hasPendingChanges);
  const revision = useJournalState((state) => state.metadata.revision);

  // Any change to the journal unmounts the list, which discards the weeks that could describe a deleted or edited entry.
  return (
    <Screen isScrollable={false} header={<NavigationHeader title="Earlier weeks" />}>
      {isLoading || isPending ? (
        <EmptyWeekList reason={isLoading ? "loading" : "pending"} />
      ) : (
        <WeekList key={revision} />
      )}
    </Screen>
  );
}
