import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { submitApplication } from "../../api/membership";
import type { ApplicationInput } from "../../api/types";
import { applicationFormSchema } from "../../constants/formSchemas";
import { useAccount } from "../../context/MemberContext";
import { useSession } from "../../context/SessionContext";
import { useAdmissionAction } from "../../hooks/access/useAdmissionAction";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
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

  const form = useForm({
    resolver: zodResolver(applicationFormSchema),
    defaultValues: {
      displayName: user.displayName ?? "",
      sport: application?.sport ?? "",
      level: user.level ?? "",
      motivation: application?.motivation ?? "",
    },
  });
  const { isDirty, errors } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);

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
          {Object.keys(errors).length > 0 && <FieldError message="Check the answers marked above." />}
          <Button label="Send application" isBusy={submitAction.isBusy} onPress={form.handleSubmit(submitAction.run)} />
        </>
      }
    >
      <ScreenIntro title="Apply for the beta" message="We bring athletes in 15 at a time." />
      <FormProvider {...form}>
        <FieldGroup>
          <DisplayNameField />
          <PrimarySportField name="sport" />
          <LevelField />
          <MotivationField />
        </FieldGroup>
      </FormProvider>
      <TextButton label="I have an invite" onPress={() => router.navigate("/invite")} />
      <DiscardChangesSheet leaveGuard={leaveGuard} />
    </Screen>
  );
}
