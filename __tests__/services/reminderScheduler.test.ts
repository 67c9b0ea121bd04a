import { describe, expect, it, jest } from "@jest/globals";
import * as Notifications from "expo-notifications";
import { deviceReminderScheduler } from "../../services/reminderScheduler";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  setNotificationHandler: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

describe("deviceReminderScheduler", () => {
  it.each([
    ["iOS has not asked", "undetermined", { status: "undetermined", canAskAgain: true }, null],
    ["Android 13 has not asked", "undetermined", { status: "denied", canAskAgain: true }, null],
    ["Android 13 was refused once", "denied", { status: "denied", canAskAgain: true }, { id: "reminders" }],
    ["the system cannot ask again", "blocked", { status: "denied", canAskAgain: false }, null],
  ])("when %s, reports %s", async (_situation, expectedState, response, channel) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...response, granted: false });
    Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

    await expect(deviceReminderScheduler.getPermission()).resolves.toBe(expectedState);
  });

  it("creates the Android channel before it requests the permission", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });

    await deviceReminderScheduler.requestPermission();

    const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(requestOrder);
  });

  it("schedules a daily trigger at the local time", async () => {
    await deviceReminderScheduler.schedule("07:05");

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ type: "daily", hour: 7, minute: 5, channelId: "reminders" });
  });

  it("cancels the notification that it scheduled", async () => {
    await deviceReminderScheduler.schedule("07:05");
    const [{ identifier }] = Notifications.scheduleNotificationAsync.mock.lastCall;

    await deviceReminderScheduler.cancel();

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
  });

  it("reports and clears the tap that launched the app", () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier: "default" });

    deviceReminderScheduler.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it("reports a tap while the app runs", () => {
    const listener = jest.fn();
    deviceReminderScheduler.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
