import type { ReactElement } from "react";
import type { Field } from "../../types/form";
import { FormTextField } from "../ui/FormTextField";

type DisplayNameFieldProps = { field: Field };

export function DisplayNameField({ field }: DisplayNameFieldProps): ReactElement {
  return (
    <FormTextField
      field={field}
      label="Display name"
      placeholder="What should we call you?"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
