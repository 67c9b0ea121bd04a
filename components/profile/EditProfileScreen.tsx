import type { ReactElement } from "react";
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
  const leaveGuard = useLeaveGuard(form.isDirty);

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
            isDisabled={!form.isDirty}
            isBusy={saveAction.isBusy}
            onPress={() => form.submit(saveAction.run)}
          />
        </>
      }
    >
      <ProfileFields form={form} hasNameAndLevel />

      <DiscardChangesSheet leaveGuard={leaveGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
