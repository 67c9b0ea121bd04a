import type { ComponentType, ReactElement } from "react";
import { useJournalState } from "../../context/MemberContext";
import { findEntry } from "../../stores/journalStore";
import type { LocalEntry } from "../../types/journal";
import { EmptyState } from "../ui/EmptyState";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Screen } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";

type EntryLoaderProps = { entryId: string; screen: ComponentType<{ entry: LocalEntry }> };

/** Renders `screen` with the entry, or the loading or not-found state. */
export function EntryLoader({ entryId, screen: LoadedScreen }: EntryLoaderProps): ReactElement {
  const entry = useJournalState((state) => findEntry(state, entryId));
  const isLoading = useJournalState((state) => state.status === "loading");

  if (entry) {
    return <LoadedScreen key={entry.id} entry={entry} />;
  }

  return (
    <Screen header={<NavigationHeader />}>
      {isLoading ? (
        <Skeleton label="Loading the entry" blockHeights={[88, 220, 60, 200]} />
      ) : (
        <EmptyState title="This entry isn't here" message="It was deleted, or it hasn't reached this phone yet." />
      )}
    </Screen>
  );
}
