import type { ReactElement } from "react";
import { FormTextField } from "../ui/FormTextField";

export function DisplayNameField(): ReactElement {
  return (
    <FormTextField
      name="displayName"
      label="Display name"
      placeholder="What should we call you?"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
