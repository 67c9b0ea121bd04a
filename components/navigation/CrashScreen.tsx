import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen footer={<Button label="Try again" onPress={retry} />}>
      <EmptyState title="Something went wrong" message="Your saved entries are safe on this phone." />
    </Screen>
  );
}
