import type { ReactElement } from "react";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { SupportContacts } from "./SupportContacts";

export function SupportScreen(): ReactElement {
  return (
    <Screen glowColor="space" header={<NavigationHeader title="Get support" />}>
      <ScreenIntro
        title="You don't have to carry it alone"
        message="Nobody monitors your entries, so if things feel heavy, please talk to someone who can answer."
      />
      <SupportContacts />
    </Screen>
  );
}
