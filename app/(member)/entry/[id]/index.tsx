import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EntryLoader } from "../../../../components/entry/EntryLoader";
import { EntryScreen } from "../../../../components/entry/EntryScreen";

export default function EntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <EntryLoader entryId={id} screen={EntryScreen} />;
}
