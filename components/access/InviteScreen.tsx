import { router } from "expo-router";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { redeemInvite } from "../../api/membership";
import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { inviteFormSchema } from "../../constants/formSchemas";
import { spacing } from "../../constants/theme";
import { useAccount } from "../../context/MemberContext";
import { useAdmissionAction } from "../../hooks/access/useAdmissionAction";
import { useForm } from "../../hooks/useForm";
import { getTimezone } from "../../utils/dates";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { ApplicantHeader } from "./ApplicantHeader";
import { InviteCodeField } from "./InviteCodeField";

export function InviteScreen(): ReactElement {
  const { application } = useAccount();
  const form = useForm(inviteFormSchema, { code: "" });
  const field = form.getField("code");

  const {
    run: redeemCode,
    isBusy,
    error,
    clearError,
  } = useAdmissionAction((api, code: string) => redeemInvite(api, code, getTimezone()));
  const needsAnotherCode = error === ERROR_MESSAGES.cohort_full || error === ERROR_MESSAGES.invite_used;

  function submitForm(): void {
    form.submit(({ code }) => {
      Keyboard.dismiss();
      redeemCode(code);
    });
  }

  function changeCode(code: string): void {
    clearError();
    field.onChange(code);
  }

  // The buttons scroll with the content: as a footer above the keyboard they would cover the code on a small phone.
  return (
    <Screen header={<ApplicantHeader />}>
      <ScreenIntro title="Enter your invite" message="The 8-character code is in your invite email." />
      <InviteCodeField
        code={field.value}
        isInvalid={form.hasErrors || error !== null}
        onChange={changeCode}
        onSubmit={submitForm}
      />
      <FieldError message={field.error} />
      {error && <Notice {...error} />}
      <View style={styles.actions}>
        {needsAnotherCode ? (
          <Button label="Try another code" onPress={() => changeCode("")} />
        ) : (
          <Button label="Join the beta" isBusy={isBusy} onPress={submitForm} />
        )}
        <Button
          tone="neutral"
          label={application ? "See your application" : "Apply instead"}
          onPress={() => router.dismissTo(application ? "/waiting" : "/apply")}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.md },
});
