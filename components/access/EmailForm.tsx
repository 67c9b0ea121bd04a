import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { emailFormSchema } from "../../constants/formSchemas";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";

type EmailFormProps = {
  initialEmail: string;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: (email: string) => void;
};

export function EmailForm({ initialEmail, submitLabel, isBusy, onSubmit }: EmailFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: initialEmail } });
  const submitForm = form.handleSubmit(({ email }) => onSubmit(email));

  return (
    <FormProvider {...form}>
      <FormTextField
        name="email"
        label="Email address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </FormProvider>
  );
}
