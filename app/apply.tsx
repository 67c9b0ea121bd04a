import type { ReactElement } from "react";
import { ApplyScreen } from "../components/access/ApplyScreen";
import { MemberProvider } from "../components/navigation/MemberProvider";

export default function ApplyRoute(): ReactElement {
  return (
    <MemberProvider>
      <ApplyScreen />
    </MemberProvider>
  );
}
