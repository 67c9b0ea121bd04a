import { describe, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { createMembership } from "../../../dev/fakeApi/fixtures";
import {
  choosePickerValue,
  chooseSport,
  createApplicantPhone,
  createOnboardingPhone,
  getHeading,
} from "../../support/access";
import { enterText, launchApp, pressControl } from "../../support/app";

describe("onboarding sports", () => {
  it("starts from the application and does not ask for the name again", async () => {
    await launchApp(await createOnboardingPhone());

    expect(screen.getByRole("button", { name: "Primary sport: Rowing" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Display name")).toBeNull();
  });

  it("also stores the name and level of an athlete who never applied", async () => {
    const phone = await createApplicantPhone({ membership: createMembership("newcomer") });
    await launchApp(phone);
    await enterText("Display name", " Test Judoka ");
    await choosePickerValue("Competitive level", "pro");
    await chooseSport(/^Primary sport/, "Judo");
    await chooseSport("Add a sport", "Rowing");

    await pressControl("Continue");

    expect(phone.account.user).toMatchObject({
      displayName: "Test Judoka",
      level: "pro",
      primarySport: "judo",
      secondarySports: ["rowing"],
    });
  });

  it("offers no fourth secondary sport", async () => {
    await launchApp(await createOnboardingPhone({ secondarySports: ["running", "padel"] }));

    await chooseSport("Add a sport", "Judo");

    expect(screen.queryByRole("button", { name: "Add a sport" })).toBeNull();
  });

  it("can be reached again from a resumed later step", async () => {
    await launchApp(await createOnboardingPhone({ primarySport: "rowing" }));

    await pressControl("Back");

    expect(getHeading("You're in")).toBeOnTheScreen();
  });
});

describe("onboarding permissions", () => {
  it("explains the microphone before the system asks", async () => {
    const phone = await createOnboardingPhone();
    phone.audioRecorder.permission = "undetermined";
    await launchApp(phone);

    await pressControl("Continue");

    expect(screen.getByText(/Warmdown needs your microphone/)).toBeOnTheScreen();
    expect(phone.audioRecorder.permission).toBe("undetermined");
  });

  it.each(["granted", "blocked"])("continues to the reminder when the microphone is %s", async (answer) => {
    const phone = await createOnboardingPhone({ primarySport: "rowing" });
    Object.assign(phone.audioRecorder, { permission: "undetermined", permissionAnswer: answer });
    const app = await launchApp(phone);

    await pressControl("Continue");

    expect(phone.audioRecorder.permission).toBe(answer);
    expect(app.getPathname()).toBe("/onboarding/reminder");
  });

  it("schedules the chosen time and opens the empty Journal", async () => {
    const phone = await createOnboardingPhone({ primarySport: "rowing" });
    phone.reminderScheduler.permission = "undetermined";
    await launchApp(phone, "/onboarding/reminder");
    await choosePickerValue("Every day at", "07:15");

    await pressControl("Turn on reminder");

    expect(await screen.findByText("Your first entry takes 60 seconds")).toBeOnTheScreen();
    expect(phone.reminderScheduler.calls).toEqual([{ method: "schedule", time: "07:15" }]);
  });

  it("does not ask for notifications when the reminder is skipped", async () => {
    const phone = await createOnboardingPhone({ primarySport: "rowing" });
    phone.reminderScheduler.permission = "undetermined";
    await launchApp(phone, "/onboarding/reminder");

    await pressControl("Not now");

    expect(getHeading("Journal")).toBeOnTheScreen();
    expect(phone.reminderScheduler.permission).toBe("undetermined");
  });

  it("finishes without a reminder when notifications are refused", async () => {
    const phone = await createOnboardingPhone({ primarySport: "rowing" });
    Object.assign(phone.reminderScheduler, { permission: "undetermined", permissionAnswer: "blocked" });
    await launchApp(phone, "/onboarding/reminder");

    await pressControl("Turn on reminder");

    expect(phone.account.user).toMatchObject({ reminderTime: null, onboardingCompleted: true });
  });

  it("skips the reminder step when notifications are already denied", async () => {
    const phone = await createOnboardingPhone({ primarySport: "rowing" });
    phone.reminderScheduler.permission = "blocked";
    await launchApp(phone);

    await pressControl("Continue");

    expect(getHeading("Journal")).toBeOnTheScreen();
  });
});
