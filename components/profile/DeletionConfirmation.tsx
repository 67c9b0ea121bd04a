import noop from "lodash/noop";
import { useState, type ReactElement } from "react";
import { deletionConfirmationSchema } from "../../constants/formSchemas";
import { useAccount } from "../../context/MemberContext";
import { useSession } from "../../context/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { showToast } from "../ui/ToastHost";

const MEMBER_MESSAGE =
  "Every entry and recording goes from this phone and our server, along with your place in the beta and any founding access. This can't be undone.";
const APPLICANT_MESSAGE = "Your account and any application go from this phone and our server. This can't be undone.";

type DeletionConfirmationProps = { onCancel: () => void };

export function DeletionConfirmation({ onCancel }: DeletionConfirmationProps): ReactElement {
  const session = useSession();
  const { membership } = useAccount();
  const [confirmation, setConfirmation] = useState("");
  const isConfirmed = deletionConfirmationSchema.safeParse(confirmation).success;

  const deleteAction = useAsyncAction(async () => {
    await session.deleteAccount().catch((error: unknown) => {
      // If only the response was lost, this request gets a 401, on which the session removes the local data.
      session.refreshAccount().catch(noop);
      throw error;
    });
    showToast({ tone: "neutral", title: "Your account is deleted" });
  });

  return (
    <>
      <Text color="textSecondary">{membership ? MEMBER_MESSAGE : APPLICANT_MESSAGE}</Text>
      <TextField
        label="Type DELETE to confirm"
        placeholder="DELETE"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        value={confirmation}
        onChangeText={setConfirmation}
      />
      {deleteAction.error && <Notice {...deleteAction.error} />}
      <Button
        tone="danger"
        label="Delete everything"
        isDisabled={!isConfirmed}
        isBusy={deleteAction.isBusy}
        onPress={deleteAction.run}
      />
      <Button tone="neutral" label="Keep my account" isDisabled={deleteAction.isBusy} onPress={onCancel} />
    </>
  );
}
