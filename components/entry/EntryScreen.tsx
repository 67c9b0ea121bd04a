import type { ReactElement } from "react";
import { useToday } from "../../hooks/useToday";
import type { LocalEntry } from "../../types/journal";
import { formatDate } from "../../utils/dates";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Screen } from "../ui/Screen";
import { EntryFeedback } from "./EntryFeedback";
import { EntryMenu } from "./EntryMenu";
import { MetricTiles } from "./MetricTiles";
import { TranscriptCard } from "./TranscriptCard";

type EntryScreenProps = { entry: LocalEntry };

export function EntryScreen({ entry }: EntryScreenProps): ReactElement {
  const title = formatDate(entry.localDate, useToday(), "ddd D MMMM");

  return (
    <Screen header={<NavigationHeader title={title} action={<EntryMenu entry={entry} />} />}>
      <EntryFeedback entry={entry} />
      <MetricTiles metrics={entry} />
      <TranscriptCard entry={entry} />
    </Screen>
  );
}
