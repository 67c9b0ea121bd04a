import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RecordScreen } from "../../components/record/RecordScreen";

export default function RecordRoute(): ReactElement {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();

  return <RecordScreen draftId={draftId} />;
}
