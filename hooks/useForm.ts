import { useState } from "react";
import type { z } from "zod/v3";
import type { Field } from "../types/form";

export type Form<Values, Output> = {
  getField: <Name extends keyof Values>(name: Name) => Field<Values[Name]>;
  isDirty: boolean;
  hasErrors: boolean;
  /** Calls `onValid` with the parsed values, or shows the first error under each field. */
  submit: (onValid: (output: Output) => void) => void;
};

/** Errors stay hidden until a submit fails. From then on they follow every change. */
export function useForm<Values, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values>,
  initialValues: NoInfer<Values>,
): Form<Values, Output> {
  const [values, setValues] = useState(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);

  const result = schema.safeParse(values);
  const issues = areErrorsVisible ? (result.error?.issues ?? []) : [];

  return {
    getField: (name) => ({
      value: values[name],
      error: issues.find((issue) => issue.path[0] === name)?.message,
      onChange: (value) => setValues((currentValues) => ({ ...currentValues, [name]: value })),
    }),
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    hasErrors: issues.length > 0,
    submit(onValid) {
      setAreErrorsVisible(!result.success);
      if (result.success) {
        onValid(result.data);
      }
    },
  };
}
