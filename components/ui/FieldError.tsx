import type { ReactElement } from "react";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type FieldErrorProps = { message: string | undefined };

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);

  if (message === undefined) {
    return null;
  }

  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
