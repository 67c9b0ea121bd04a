import type { ReactElement } from "react";
import { SpaceScreen } from "../../../components/space/SpaceScreen";
import { useSpaceProgress } from "../../../hooks/space/useSpaceProgress";

export default function SpaceRoute(): ReactElement {
  return <SpaceScreen progress={useSpaceProgress()} />;
}
