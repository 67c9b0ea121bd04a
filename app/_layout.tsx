import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { AppShell } from "../components/navigation/AppShell";
import { STACK_OPTIONS } from "../components/navigation/stackOptions";
import { useAccessStage } from "../hooks/useAccessStage";

export { CrashScreen as ErrorBoundary } from "../components/navigation/CrashScreen";

/** A guarded or newly closed route falls back to the first screen, which redirects to the athlete's current step. */
function GuardedStack(): ReactElement {
  const stage = useAccessStage();

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={stage === "member"}>
        <Stack.Screen name="(member)" options={{ animation: "fade" }} />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <GuardedStack />
    </AppShell>
  );
}
