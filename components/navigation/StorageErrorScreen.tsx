import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

type StorageErrorScreenProps = { onRetry: () => void };

export function StorageErrorScreen({ onRetry }: StorageErrorScreenProps): ReactElement {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState
        title="Your journal didn't open"
        message="This phone's storage didn't answer. Nothing has been changed or lost."
      />
    </Screen>
  );
}
