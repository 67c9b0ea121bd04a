import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { pastedLinkFormSchema } from "../../constants/formSchemas";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";
import { Text } from "../ui/Text";

type PastedLinkFormProps = { onAccepted: () => void };

export function PastedLinkForm({ onAccepted }: PastedLinkFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(pastedLinkFormSchema), defaultValues: { token: "" } });

  const submitForm = form.handleSubmit(({ token }) => {
    onAccepted();
    router.navigate({ pathname: "/sign-in-link", params: { token } });
  });

  return (
    <FormProvider {...form}>
      <Text color="textSecondary">Press and hold the link in the email, copy it, and paste it here.</Text>
      <FormTextField
        name="token"
        label="Sign-in link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Sign in" onPress={submitForm} />
    </FormProvider>
  );
}
