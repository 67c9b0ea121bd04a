import { router } from "expo-router";
import { useEffect } from "react";
import { showToast } from "../../components/ui/ToastHost";
import { useAccount } from "../../context/MemberContext";
import { useServices } from "../../context/ServicesContext";
import type { ReminderScheduler } from "../../services/reminderScheduler";
import { useAppStateListener } from "../useAppStateListener";

async function applyReminderTime(scheduler: ReminderScheduler, time: string | null): Promise<void> {
  if (time === null) {
    return scheduler.cancel();
  }

  // A new phone has not been asked for the permission that the account's reminder needs.
  const currentPermission = await scheduler.getPermission();
  const permission = currentPermission === "undetermined" ? await scheduler.requestPermission() : currentPermission;
  if (permission === "granted") {
    await scheduler.schedule(time);
  }
}

function reportSchedulerFailure(): void {
  showToast({ title: "Your reminder wasn't updated", message: "We'll try again the next time you open Warmdown." });
}

/** Keeps the phone's reminder equal to `user.reminderTime`, and opens Record when the reminder is tapped. */
export function useDailyReminder(): void {
  const { reminderScheduler } = useServices();
  const { reminderTime } = useAccount().user;

  useEffect(() => {
    applyReminderTime(reminderScheduler, reminderTime).catch(reportSchedulerFailure);
  }, [reminderScheduler, reminderTime]);

  // The athlete can grant the permission in the system settings.
  useAppStateListener("active", () => applyReminderTime(reminderScheduler, reminderTime).catch(reportSchedulerFailure));

  useEffect(() => reminderScheduler.subscribeToTaps(() => router.navigate("/record")), [reminderScheduler]);
}
