import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { MemberProvider } from "../../components/navigation/MemberProvider";
import { STACK_OPTIONS } from "../../components/navigation/stackOptions";
import { useSessionState } from "../../context/SessionContext";

/** The later steps complete onboarding, so they stay closed until the first has stored a primary sport. */
export default function OnboardingLayout(): ReactElement {
  const hasPrimarySport = useSessionState((state) => Boolean(state.account?.user.primarySport));

  return (
    <MemberProvider>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={hasPrimarySport}>
          <Stack.Screen name="microphone" />
          <Stack.Screen name="reminder" />
        </Stack.Protected>
      </Stack>
    </MemberProvider>
  );
}
