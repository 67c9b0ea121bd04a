import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import Shield from "lucide-react-native/icons/shield";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useServices } from "../../context/ServicesContext";
import { useSession } from "../../context/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { isPermissionRefused } from "../../utils/permission";
import { Button } from "../ui/Button";
import { FeatureRow } from "../ui/FeatureRow";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { Text } from "../ui/Text";
import { Waveform } from "../ui/Waveform";
import { useIsCompactHeight } from "../ui/useIsCompactHeight";
import { OnboardingHeader } from "./OnboardingHeader";

const ILLUSTRATION_LEVELS = [
  0.1, 0.25, 0.5, 0.35, 0.7, 1, 0.6, 0.3, 0.15, 0.45, 0.8, 0.9, 0.55, 0.25, 0.4, 0.7, 0.5, 0.2, 0.1, 0.35, 0.5, 0.3,
  0.2, 0.25, 0.15, 0.1, 0.05,
];

export function OnboardingMicrophoneScreen(): ReactElement {
  const { audioRecorder, reminderScheduler } = useServices();
  const session = useSession();
  const isCompact = useIsCompactHeight();

  // A refusal does not stop onboarding: Record explains it and links to the system settings.
  const continueAction = useAsyncAction(async () => {
    await audioRecorder.requestPermission();

    if (isPermissionRefused(await reminderScheduler.getPermission())) {
      await session.updateUser({ onboardingCompleted: true });
    } else {
      router.navigate("/onboarding/reminder");
    }
  });

  return (
    <Screen
      header={<OnboardingHeader stepNumber={2} onBack={() => router.dismissTo("/onboarding")} />}
      footer={
        <>
          {continueAction.error && <Notice {...continueAction.error} />}
          <Text variant="caption" color="textSecondary" align="center">
            Next, your phone asks for the microphone.
          </Text>
          <Button label="Continue" isBusy={continueAction.isBusy} onPress={continueAction.run} />
        </>
      }
    >
      <ScreenIntro title="Talk, don't type" message="Entries are spoken, so Warmdown needs your microphone." />
      {!isCompact && (
        <View style={styles.illustration}>
          <Waveform levels={ILLUSTRATION_LEVELS} height={120} barWidth={5} />
        </View>
      )}
      <FeatureRow icon={Timer} text="Three short prompts guide you through one minute." />
      <FeatureRow icon={Mic} text="The microphone is on only while you record." />
      <FeatureRow icon={Shield} text="Recordings are kept in your account until you delete them." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingTop: spacing.xl, paddingBottom: spacing.xxl, marginBottom: spacing.sm },
});
