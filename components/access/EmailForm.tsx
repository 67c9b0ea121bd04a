import type { ReactElement } from "react";
import { emailFormSchema } from "../../constants/formSchemas";
import { useForm } from "../../hooks/useForm";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";

type EmailFormProps = {
  initialEmail: string;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: (email: string) => void;
};

export function EmailForm({ initialEmail, submitLabel, isBusy, onSubmit }: EmailFormProps): ReactElement {
  const form = useForm(emailFormSchema, { email: initialEmail });

  function submitForm(): void {
    form.submit(({ email }) => onSubmit(email));
  }

  return (
    <>
      <FormTextField
        field={form.getField("email")}
        label="Email address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
