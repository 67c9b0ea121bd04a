import { router } from "expo-router";
import type { ReactElement } from "react";
import { pastedLinkFormSchema } from "../../constants/formSchemas";
import { useForm } from "../../hooks/useForm";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";
import { Text } from "../ui/Text";

type PastedLinkFormProps = { onAccepted: () => void };

export function PastedLinkForm({ onAccepted }: PastedLinkFormProps): ReactElement {
  const form = useForm(pastedLinkFormSchema, { token: "" });

  function submitForm(): void {
    form.submit(({ token }) => {
      onAccepted();
      router.navigate({ pathname: "/sign-in-link", params: { token } });
    });
  }

  return (
    <>
      <Text color="textSecondary">Press and hold the link in the email, copy it, and paste it here.</Text>
      <FormTextField
        field={form.getField("token")}
        label="Sign-in link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button label="Sign in" onPress={submitForm} />
    </>
  );
}
