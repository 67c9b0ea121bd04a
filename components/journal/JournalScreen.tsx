import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useJournalState } from "../../context/MemberContext";
import { EMPTY_FILTER, useJournalList } from "../../hooks/useJournalList";
import { useToday } from "../../hooks/useToday";
import { formatDate } from "../../utils/dates";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { TabHeader } from "../ui/TabHeader";
import { EntryList } from "./EntryList";
import { JournalFilters } from "./JournalFilters";
import { RecordButton } from "./RecordButton";

export function JournalScreen(): ReactElement {
  const today = useToday();
  const hasEntries = useJournalState((state) => state.entries.length > 0);
  const { rows, filter, setFilter, showNextPage } = useJournalList();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function closeSearch(): void {
    setIsSearchOpen(false);
    setFilter(EMPTY_FILTER);
  }

  const searchButton = isSearchOpen ? (
    <IconButton icon={X} label="Close search" color="textSecondary" onPress={closeSearch} />
  ) : (
    hasEntries && (
      <IconButton icon={Search} label="Search and filter" color="textSecondary" onPress={() => setIsSearchOpen(true)} />
    )
  );

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={<TabHeader overline={formatDate(today, today, "dddd D MMMM")} title="Journal" action={searchButton} />}
    >
      {isSearchOpen && <JournalFilters filter={filter} onChange={setFilter} />}
      <EntryList rows={rows} today={today} onEndReached={showNextPage} />
      {!isSearchOpen && <RecordButton />}
    </Screen>
  );
}
