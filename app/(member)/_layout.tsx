import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { MemberProvider } from "../../components/navigation/MemberProvider";
import { STACK_OPTIONS } from "../../components/navigation/stackOptions";
import { StorageErrorScreen } from "../../components/navigation/StorageErrorScreen";
import { useJournal, useJournalState } from "../../context/MemberContext";
import { useSynthesisRefresh } from "../../hooks/insights/useSynthesisRefresh";
import { useDailyReminder } from "../../hooks/profile/useDailyReminder";
import { useAccountRefresh } from "../../hooks/useAccountRefresh";
import { useJournalSync } from "../../hooks/useJournalSync";

/** Puts the tabs beneath a deep-linked screen, so that going back stays in the app. */
export const unstable_settings = { anchor: "(tabs)" };

function MemberStack(): ReactElement {
  const { journalStore } = useJournal();
  const hasLoadFailed = useJournalState((state) => state.status === "failed");

  useJournalSync();
  useAccountRefresh();
  useDailyReminder();
  useSynthesisRefresh();

  if (hasLoadFailed) {
    return <StorageErrorScreen onRetry={journalStore.load} />;
  }

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="(space)" options={{ animation: "fade" }} />
      <Stack.Screen name="record" options={{ animation: "slide_from_bottom", gestureEnabled: false }} />
    </Stack>
  );
}

export default function MemberLayout(): ReactElement {
  return (
    <MemberProvider>
      <MemberStack />
    </MemberProvider>
  );
}
