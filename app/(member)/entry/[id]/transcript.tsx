import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EntryLoader } from "../../../../components/entry/EntryLoader";
import { TranscriptEditScreen } from "../../../../components/entry/TranscriptEditScreen";

export default function TranscriptEditRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <EntryLoader entryId={id} screen={TranscriptEditScreen} />;
}
