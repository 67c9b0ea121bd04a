import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { StyleSheet } from "react-native";
import type { UserUpdate } from "../../api/types";
import { spacing } from "../../constants/theme";
import { useSession } from "../../context/SessionContext";
import { useProfileForm } from "../../hooks/profile/useProfileForm";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { DiscardChangesSheet } from "../navigation/DiscardChangesSheet";
import { Button } from "../ui/Button";
import { navigateBack, NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ProfileFields } from "./ProfileFields";

export function EditProfileScreen(): ReactElement {
  const session = useSession();
  const form = useProfileForm();
  const { isDirty } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);

  const saveAction = useAsyncAction(async (update: UserUpdate) => {
    await session.updateUser(update);
    leaveGuard.leaveScreen(navigateBack);
  });

  return (
    <Screen
      header={<NavigationHeader title="Edit profile" />}
      contentStyle={styles.content}
      footer={
        <>
          {saveAction.error && <Notice {...saveAction.error} />}
          <Button
            label="Save changes"
            isDisabled={!isDirty}
            isBusy={saveAction.isBusy}
            onPress={form.handleSubmit(saveAction.run)}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <ProfileFields hasNameAndLevel />
      </FormProvider>
      <DiscardChangesSheet leaveGuard={leaveGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
