import type { ReactElement } from "react";
import { InviteScreen } from "../components/access/InviteScreen";
import { MemberProvider } from "../components/navigation/MemberProvider";

export default function InviteRoute(): ReactElement {
  return (
    <MemberProvider>
      <InviteScreen />
    </MemberProvider>
  );
}
