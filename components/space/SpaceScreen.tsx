import type { ReactElement } from "react";
import type { SpaceProgress } from "../../types/space";
import { Screen } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";
import { TabHeader } from "../ui/TabHeader";
import { LockedSpace } from "./LockedSpace";
import { SpaceBackdrop } from "./SpaceBackdrop";
import { UnlockedSpace } from "./UnlockedSpace";

type SpaceScreenProps = { progress: SpaceProgress };

export function SpaceScreen({ progress }: SpaceScreenProps): ReactElement {
  const overline = progress.status === "unlocked" ? "Nothing here is saved" : "A place to slow down";

  return (
    <Screen
      hasTabBar
      glowColor="space"
      backdrop={<SpaceBackdrop />}
      header={<TabHeader overline={overline} title="Space" />}
    >
      {progress.status === "loading" && <Skeleton label="Loading the Space" blockHeights={[96, 96, 96]} />}
      {progress.status === "locked" && <LockedSpace activeDayCount={progress.activeDayCount} />}
      {progress.status === "unlocked" && <UnlockedSpace />}
    </Screen>
  );
}
