import { Redirect, Slot } from "expo-router";
import type { ReactElement } from "react";
import { useSpaceProgress } from "../../../hooks/space/useSpaceProgress";

/** Keeps deep links out of the exercises while the Space is locked. */
export default function SpaceLayout(): ReactElement | null {
  const { status } = useSpaceProgress();

  if (status === "loading") {
    return null;
  }
  return status === "unlocked" ? <Slot /> : <Redirect href="/space" />;
}
