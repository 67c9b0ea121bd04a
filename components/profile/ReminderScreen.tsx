import { useState, type ReactElement } from "react";
import { DEFAULT_REMINDER_TIME } from "../../constants/reminder";
import { useAccount } from "../../context/MemberContext";
import { useSession } from "../../context/SessionContext";
import { useSaveReminder } from "../../hooks/profile/useSaveReminder";
import { Button } from "../ui/Button";
import { navigateBack, NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { TextButton } from "../ui/TextButton";
import { ReminderTimeField } from "./ReminderTimeField";

export function ReminderScreen(): ReactElement {
  const session = useSession();
  const storedTime = useAccount().user.reminderTime;
  const [time, setTime] = useState(storedTime ?? DEFAULT_REMINDER_TIME);
  const isEnabled = storedTime !== null;

  const saveAction = useSaveReminder(async (reminderTime) => {
    await session.updateUser({ reminderTime });
    navigateBack();
  });

  return (
    <Screen
      header={<NavigationHeader title="Daily reminder" />}
      footer={
        <>
          {saveAction.error && <Notice {...saveAction.error} />}
          <Button
            label={isEnabled ? "Save time" : "Turn on reminder"}
            isBusy={saveAction.isBusy}
            onPress={() => saveAction.run(time)}
          />
          {isEnabled && (
            <TextButton label="Turn off reminder" color="textSecondary" onPress={() => saveAction.run(null)} />
          )}
        </>
      }
    >
      <ScreenIntro title="One quiet nudge" message="A single notification, for when you're usually done for the day." />
      <ReminderTimeField time={time} onChange={setTime} />
    </Screen>
  );
}
