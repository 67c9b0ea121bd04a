import { router } from "expo-router";
import Award from "lucide-react-native/icons/award";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { UserUpdate } from "../../api/types";
import { spacing } from "../../constants/theme";
import { useAccount } from "../../context/MemberContext";
import { useSession } from "../../context/SessionContext";
import { useProfileForm } from "../../hooks/profile/useProfileForm";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { ProfileFields } from "../profile/ProfileFields";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FeatureRow } from "../ui/FeatureRow";
import { FieldError } from "../ui/FieldError";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { OnboardingHeader } from "./OnboardingHeader";

export function OnboardingSportsScreen(): ReactElement {
  const session = useSession();
  const { application, membership } = useAccount();
  const form = useProfileForm();

  const saveAction = useAsyncAction(async (update: UserUpdate) => {
    await session.updateUser(update);
    router.navigate("/onboarding/microphone");
  });

  return (
    <Screen
      header={<OnboardingHeader stepNumber={1} />}
      footer={
        <>
          {saveAction.error && <Notice {...saveAction.error} />}
          {form.hasErrors && <FieldError message="Check the answers marked above." />}
          <Button label="Continue" isBusy={saveAction.isBusy} onPress={() => form.submit(saveAction.run)} />
        </>
      }
    >
      <ScreenIntro
        title="You're in"
        message={`Welcome to cohort ${membership?.cohortNumber}. Your sports shape your prompts and your feedback.`}
      />

      <ProfileFields form={form} hasNameAndLevel={application === null} />

      {membership?.founding && (
        <Card style={styles.founding}>
          <FeatureRow
            icon={Award}
            text={`You're founding athlete No. ${membership.foundingNumber}. Log 30 of your first 45 days and Warmdown is free for life.`}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  founding: { marginTop: spacing.md },
});
