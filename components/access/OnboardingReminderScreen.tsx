import { useState, type ReactElement } from "react";
import { DEFAULT_REMINDER_TIME } from "../../constants/reminder";
import { useSession } from "../../context/SessionContext";
import { useSaveReminder } from "../../hooks/profile/useSaveReminder";
import { ReminderTimeField } from "../profile/ReminderTimeField";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { TextButton } from "../ui/TextButton";
import { OnboardingHeader } from "./OnboardingHeader";

export function OnboardingReminderScreen(): ReactElement {
  const session = useSession();
  const [time, setTime] = useState(DEFAULT_REMINDER_TIME);
  const finishAction = useSaveReminder((reminderTime) =>
    session.updateUser({ reminderTime, onboardingCompleted: true }),
  );

  return (
    <Screen
      header={<OnboardingHeader stepNumber={3} />}
      footer={
        <>
          {finishAction.error && <Notice {...finishAction.error} />}
          <Button label="Turn on reminder" isBusy={finishAction.isBusy} onPress={() => finishAction.run(time)} />
          <TextButton label="Not now" color="textSecondary" onPress={() => finishAction.run(null)} />
        </>
      }
    >
      <ScreenIntro
        title="One quiet nudge"
        message="Your phone will ask about notifications. This is the only one we send."
      />
      <ReminderTimeField time={time} onChange={setTime} />
    </Screen>
  );
}
