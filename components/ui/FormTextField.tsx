import type { ComponentProps, ReactElement } from "react";
import { useController } from "react-hook-form";
import { TextField } from "./TextField";

type FormTextFieldProps = ComponentProps<typeof TextField> & { name: string };

/** A `TextField` bound to the field `name` of the enclosing `FormProvider`. */
export function FormTextField({ name, ...props }: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });

  return <TextField value={field.value} onChangeText={field.onChange} error={fieldState.error?.message} {...props} />;
}
