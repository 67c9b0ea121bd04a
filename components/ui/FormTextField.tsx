import type { ComponentProps, ReactElement } from "react";
import type { Field } from "../../types/form";
import { TextField } from "./TextField";

type FormTextFieldProps = ComponentProps<typeof TextField> & { field: Field };

export function FormTextField({ field, ...props }: FormTextFieldProps): ReactElement {
  return <TextField {...props} value={field.value} onChangeText={field.onChange} error={field.error} />;
}
