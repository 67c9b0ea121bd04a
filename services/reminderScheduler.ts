import * as Notifications from "expo-notifications";
import moment from "moment";
import { REMINDER_CONTENT } from "../constants/reminder";
import type { PermissionState } from "../types/permission";
import { toPermissionState } from "../utils/permission";

export interface ReminderScheduler {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Replaces the daily reminder. `time` is local, as HH:MM. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

const REMINDER_ID = "daily-reminder";
const CHANNEL_ID = "reminders";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceReminderScheduler: ReminderScheduler = {
  async getPermission() {
    const state = toPermissionState(await Notifications.getPermissionsAsync());

    // Android 13 reports "denied" before it has ever asked. The first request creates the channel.
    const isNeverRequested = state === "denied" && !(await Notifications.getNotificationChannelAsync(CHANNEL_ID));
    return isNeverRequested ? "undetermined" : state;
  },
  async requestPermission() {
    // Android 13 shows the permission dialog only once a channel exists.
    await createAndroidChannel();
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },
  async schedule(time) {
    const parsedTime = moment(time, "HH:mm");
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: REMINDER_CONTENT,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: parsedTime.hour(),
        minute: parsedTime.minute(),
        channelId: CHANNEL_ID,
      },
    });
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  subscribeToTaps(listener) {
    function handleTap(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }

    if (Notifications.getLastNotificationResponse()) {
      handleTap();
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
