import type { ReactElement } from "react";
import { Text } from "./Text";

type FieldErrorProps = { message: string | undefined };

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  if (message === undefined) {
    return null;
  }

  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
