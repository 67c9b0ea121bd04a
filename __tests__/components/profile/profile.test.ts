import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { addDays } from "../../../utils/dates";
import { choosePickerValue, chooseSport, getHeading } from "../../support/access";
import { enterText, launchApp, pressControl, pressTab, setAppState } from "../../support/app";
import { TODAY } from "../../support/clock";
import { createSignedInPhone } from "../../support/phone";
import { recordEntry } from "../../support/recording";

async function openProfile({ windowDay = 1, dayCount = 0, ...membership } = {}) {
  const phone = await createSignedInPhone();
  const { account } = phone.fakeApi.member;
  const windowDates = { windowStart: addDays(TODAY, 1 - windowDay), windowEnd: addDays(TODAY, 45 - windowDay) };
  Object.assign(account.membership, windowDates, membership);
  Object.assign(account.progress, { activeDayCount: dayCount, foundingDayCount: dayCount });

  await launchApp(phone, "/profile");
  return phone;
}

async function advanceToNextDay() {
  jest.setSystemTime(new Date(`${addDays(TODAY, 1)}T08:00:00`));
  await setAppState("active");
}

describe("founding progress", () => {
  it.each([
    ["18 of 30 active days · 27 days left in window", { windowDay: 18, dayCount: 18 }],
    ["Lifetime access earned", { foundingStatus: "earned", lifetimeAccess: true }],
    ["12 of 30 active days · window lapsed", { windowDay: 50, dayCount: 12, foundingStatus: "lapsed" }],
    [
      "Beta member",
      { foundingStatus: "none", founding: false, foundingNumber: null, windowStart: null, windowEnd: null },
    ],
  ])('reads "%s"', async (expectedText, membership) => {
    await openProfile(membership);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("lapses when day 45 passes with 29 active days", async () => {
    await openProfile({ windowDay: 45, dayCount: 29 });

    await advanceToNextDay();

    expect(screen.getByText("29 of 30 active days · window lapsed")).toBeOnTheScreen();
  });

  it("leaves the journal working after it lapses", async () => {
    const phone = await openProfile({ windowDay: 45, dayCount: 29 });
    await advanceToNextDay();
    await pressTab("Journal");

    await recordEntry();

    expect(phone.fakeApi.member.entries.size).toBe(1);
  });
});

describe("editing the profile", () => {
  it("shows the saved name, sport and level beside the cohort", async () => {
    await openProfile();
    await pressControl("Edit profile");
    await enterText("Display name", "Test Judoka");
    await choosePickerValue("Competitive level", "pro");
    await chooseSport(/^Primary sport/, "Judo");

    await pressControl("Save changes");

    expect(getHeading("Test Judoka")).toBeOnTheScreen();
    expect(screen.getByText("Judo · Pro · Cohort 3")).toBeOnTheScreen();
  });

  it("removes a secondary sport that becomes the primary one", async () => {
    const phone = await openProfile();
    await pressControl("Edit profile");
    await chooseSport(/^Primary sport/, "Padel");

    await pressControl("Save changes");

    expect(phone.fakeApi.member.account.user).toMatchObject({ primarySport: "padel", secondarySports: ["running"] });
  });

  it("asks before discarding changes", async () => {
    await openProfile();
    await pressControl("Edit profile");
    await pressControl("Remove Padel");

    await pressControl("Back");

    expect(getHeading("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("settings rows", () => {
  it.each([
    ["Your privacy", "What we keep, and where"],
    ["Get support", "You don't have to carry it alone"],
  ])("opens the %s page", async (label, expectedHeading) => {
    await openProfile();

    await pressControl(label);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});
