import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { AppShell } from "../components/navigation/AppShell";
import { STACK_OPTIONS } from "../components/navigation/stackOptions";
import { useSessionState } from "../context/SessionContext";
import { useAccessStage } from "../hooks/useAccessStage";

export { CrashScreen as ErrorBoundary } from "../components/navigation/CrashScreen";

/** A guarded or newly closed route falls back to the first screen, which redirects to the athlete's current step. */
function GuardedStack(): ReactElement {
  const stage = useAccessStage();
  const applicationStatus = useSessionState((state) => state.account?.application?.status ?? null);

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={stage === "signedOut"}>
        <Stack.Screen name="welcome" options={{ animation: "fade" }} />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-in-link" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "applicant"}>
        <Stack.Screen name="invite" />
        <Stack.Protected guard={applicationStatus === null || applicationStatus === "rejected"}>
          <Stack.Screen name="apply" />
        </Stack.Protected>
        <Stack.Protected guard={applicationStatus !== null}>
          <Stack.Screen name="waiting" options={{ animation: "fade" }} />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={stage === "onboarding"}>
        <Stack.Screen name="onboarding" options={{ animation: "fade" }} />
      </Stack.Protected>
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
