import type { ReactElement } from "react";
import { WaitingScreen } from "../components/access/WaitingScreen";
import { MemberProvider } from "../components/navigation/MemberProvider";

export default function WaitingRoute(): ReactElement {
  return (
    <MemberProvider>
      <WaitingScreen />
    </MemberProvider>
  );
}
