import { showToast } from "../../components/ui/ToastHost";
import { useServices } from "../../context/ServicesContext";
import { useAsyncAction, type AsyncAction } from "../useAsyncAction";

/** Requests the notification permission that a time needs. `saveTime` receives null when the athlete refuses it. */
export function useSaveReminder(saveTime: (time: string | null) => Promise<void>): AsyncAction<[time: string | null]> {
  const { reminderScheduler } = useServices();

  return useAsyncAction(async (time: string | null) => {
    if (time === null || (await reminderScheduler.requestPermission()) === "granted") {
      return saveTime(time);
    }

    await saveTime(null);
    showToast({
      tone: "neutral",
      title: "Reminders are off",
      message: "To get them, allow notifications in your phone's Settings.",
    });
  });
}
