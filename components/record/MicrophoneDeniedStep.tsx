import { openSettings } from "expo-linking";
import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { Permission } from "../../hooks/usePermission";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconBadge } from "../ui/IconBadge";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";

const SETTINGS_ERROR = {
  title: "Settings didn't open",
  message: "Open them yourself, find Warmdown and allow the microphone.",
};

type MicrophoneDeniedStepProps = { microphone: Permission };

export function MicrophoneDeniedStep({ microphone }: MicrophoneDeniedStepProps): ReactElement {
  const settingsAction = useAsyncAction(openSettings, SETTINGS_ERROR);
  // Android also reports `blocked` after a dismissed dialog, or with "Ask every time", until the app asks again.
  const canAskAgain = microphone.state === "denied" || Platform.OS === "android";

  return (
    <Screen
      header={<NavigationHeader exit="close" title="New entry" />}
      footer={
        <>
          <Button label="Open Settings" onPress={settingsAction.run} />
          {canAskAgain && <Button tone="neutral" label="Ask me again" onPress={microphone.request} />}
        </>
      }
    >
      <EmptyState
        illustration={<IconBadge icon={MicOff} size={64} />}
        title="Warmdown needs your microphone"
        message="Entries are spoken, so you can't log one without it. It's on only while you record."
      />
      {settingsAction.error && <Notice {...settingsAction.error} />}
    </Screen>
  );
}
