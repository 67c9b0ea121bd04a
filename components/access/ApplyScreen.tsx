import { router } from "expo-router";
import type { ReactElement } from "react";
import { submitApplication } from "../../api/membership";
import type { ApplicationInput } from "../../api/types";
import { applicationFormSchema } from "../../constants/formSchemas";
import { useAccount } from "../../context/MemberContext";
import { useSession } from "../../context/SessionContext";
import { useAdmissionAction } from "../../hooks/access/useAdmissionAction";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useForm } from "../../hooks/useForm";
import { DiscardChangesSheet } from "../navigation/DiscardChangesSheet";
import { DisplayNameField } from "../profile/DisplayNameField";
import { LevelField } from "../profile/LevelField";
import { PrimarySportField } from "../profile/PrimarySportField";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { FieldGroup } from "../ui/FieldGroup";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { TextButton } from "../ui/TextButton";
import { ApplicantHeader } from "./ApplicantHeader";
import { MotivationField } from "./MotivationField";

export function ApplyScreen(): ReactElement {
  const { sessionStore } = useSession();
  const { user, application } = useAccount();

  const form = useForm(applicationFormSchema, {
    displayName: user.displayName ?? "",
    sport: application?.sport ?? "",
    level: user.level ?? "",
    motivation: application?.motivation ?? "",
  });
  const leaveGuard = useLeaveGuard(form.isDirty);

  const submitAction = useAdmissionAction(async (api, values: ApplicationInput) => {
    await sessionStore.commit({ intent: "apply" });
    await submitApplication(api, values);
  });

  return (
    <Screen
      header={<ApplicantHeader />}
      footer={
        <>
          {submitAction.error && <Notice {...submitAction.error} />}
          {form.hasErrors && <FieldError message="Check the answers marked above." />}
          <Button label="Send application" isBusy={submitAction.isBusy} onPress={() => form.submit(submitAction.run)} />
        </>
      }
    >
      <ScreenIntro title="Apply for the beta" message="Athletes join in cohorts of 15." />

      <FieldGroup>
        <DisplayNameField field={form.getField("displayName")} />
        <PrimarySportField field={form.getField("sport")} />
        <LevelField field={form.getField("level")} />
        <MotivationField field={form.getField("motivation")} />
      </FieldGroup>

      <TextButton label="I have an invite" onPress={() => router.navigate("/invite")} />
      <DiscardChangesSheet leaveGuard={leaveGuard} />
    </Screen>
  );
}
