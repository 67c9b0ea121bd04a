import { describe, expect, it } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { FakeApi } from "../../../dev/fakeApi/FakeApi";
import { choosePickerValue, getHeading } from "../../support/access";
import { advanceTime, launchApp, pressControl, setAppState } from "../../support/app";
import { createSignedInPhone } from "../../support/phone";

async function openProfile({ reminderTime = null, permission = "granted" } = {}) {
  const fakeApi = new FakeApi();
  fakeApi.member.account.user.reminderTime = reminderTime;
  const phone = await createSignedInPhone({ fakeApi });
  phone.reminderScheduler.permission = permission;

  await launchApp(phone, "/profile");
  return phone.reminderScheduler;
}

describe("daily reminder", () => {
  it("is scheduled from the account on a new phone", async () => {
    const scheduler = await openProfile({ reminderTime: "20:00", permission: "undetermined" });

    expect(scheduler.calls).toEqual([{ method: "schedule", time: "20:00" }]);
  });

  it("moves to the saved time", async () => {
    const scheduler = await openProfile({ reminderTime: "20:00" });
    await pressControl(/^Daily reminder/);
    await choosePickerValue("Every day at", "06:45");

    await pressControl("Save time");

    expect(scheduler.calls.at(-1)).toEqual({ method: "schedule", time: "06:45" });
    expect(screen.getByRole("button", { name: /^Daily reminder/ })).toHaveTextContent(/06:45/);
  });

  it("is cancelled when turned off", async () => {
    const scheduler = await openProfile({ reminderTime: "20:00" });
    await pressControl(/^Daily reminder/);

    await pressControl("Turn off reminder");

    expect(scheduler.calls.at(-1)).toEqual({ method: "cancel" });
  });

  it.each(["denied", "blocked"])("is hidden and not scheduled when notifications are %s", async (permission) => {
    const scheduler = await openProfile({ reminderTime: "20:00", permission });

    expect(screen.queryByText("Daily reminder")).toBeNull();
    expect(scheduler.calls).toEqual([]);
  });

  it("is hidden after the system dialog is refused", async () => {
    const scheduler = await openProfile({ permission: "undetermined" });
    scheduler.permissionAnswer = "blocked";
    await pressControl(/^Daily reminder/);

    await pressControl("Turn on reminder");

    expect(screen.queryByText("Daily reminder")).toBeNull();
  });

  it("returns after notifications are allowed in the system settings", async () => {
    const scheduler = await openProfile({ reminderTime: "20:00", permission: "blocked" });

    scheduler.permission = "granted";
    await setAppState("active");

    expect(screen.getByText("Daily reminder")).toBeOnTheScreen();
    expect(scheduler.calls).toEqual([{ method: "schedule", time: "20:00" }]);
  });
});

describe("a tap on the reminder", () => {
  async function launchFromReminder() {
    const phone = await createSignedInPhone();
    phone.reminderScheduler.tapReminder();
    await launchApp(phone);
  }

  it("opens Record in the running app", async () => {
    const scheduler = await openProfile({ reminderTime: "20:00" });

    act(() => scheduler.tapReminder());
    await advanceTime();

    expect(getHeading("What are you logging?")).toBeOnTheScreen();
  });

  it("opens Record on a cold start", async () => {
    await launchFromReminder();

    expect(getHeading("What are you logging?")).toBeOnTheScreen();
  });

  it("keeps the Journal beneath Record on a cold start", async () => {
    await launchFromReminder();

    await pressControl("Close");

    expect(getHeading("Journal")).toBeOnTheScreen();
  });
});
