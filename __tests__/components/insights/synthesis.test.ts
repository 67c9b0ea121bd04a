import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { createDrop, createSynthesis } from "../../../dev/fakeApi/synthesisFixtures";
import { advanceTime, launchApp, pressControl, pressTab, relaunchApp, setAppState } from "../../support/app";
import { createPhoneWithDrop, createPhoneWithEntries, listDailyEntries, WEEK_SUMMARY } from "../../support/insights";
import { setAirplaneMode } from "../../support/phone";

async function openInsightsOffline(phone) {
  screen.unmount();
  setAirplaneMode(phone, true);
  await launchApp(phone, "/insights");
}

describe("the weekly card", () => {
  it("lists a drop's date and likely cause", async () => {
    const { phone } = await createPhoneWithDrop();

    await launchApp(phone, "/insights");

    expect(screen.getByText("Thu 7 Jan · performance 3")).toBeOnTheScreen();
    expect(screen.getByText(/^Likely cause: 5.5 h of sleep/)).toBeOnTheScreen();
  });

  it.each([
    ["Open Thursday's match", "droppedEntry"],
    ["Open Wednesday's 10:00 training", "citedEntry"],
  ])("links “%s” to its entry", async (linkName, entryName) => {
    const { phone, ...entries } = await createPhoneWithDrop();
    const app = await launchApp(phone, "/insights");

    await pressControl(linkName);

    expect(app.getPathname()).toBe(`/entry/${entries[entryName].id}`);
  });

  it("shows every drop of a long list on request", async () => {
    const { phone, entries } = await createPhoneWithEntries(listDailyEntries(5));
    phone.fakeApi.member.syntheses.week = createSynthesis({ drops: entries.map((entry) => createDrop(entry)) });
    await launchApp(phone, "/insights");

    await pressControl("Show all 5 drops");

    expect(screen.getAllByText(/^Likely cause/)).toHaveLength(5);
  });
});

describe("the monthly view", () => {
  it("asks for 8 entries before it has a synthesis", async () => {
    const { phone } = await createPhoneWithEntries(listDailyEntries(7));
    await launchApp(phone, "/insights");

    await pressControl("30 days", "radio");

    expect(screen.getByText("Log 8 entries to see your first monthly view.")).toBeOnTheScreen();
  });

  it.each([
    ["You do better after sleep.", [{ factor: "sleepHours", text: "You do better after sleep." }]],
    ["No clear pattern yet.", []],
  ])("says “%s” under Patterns", async (expectedText, patterns) => {
    const { phone } = await createPhoneWithEntries(listDailyEntries(8));
    phone.fakeApi.member.syntheses.month = createSynthesis({ period: "month", patterns });
    await launchApp(phone, "/insights");

    await pressControl("30 days", "radio");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("requesting syntheses", () => {
  it("stores them on app open for offline reading", async () => {
    const { phone } = await createPhoneWithDrop();
    await launchApp(phone);

    await openInsightsOffline(phone);

    expect(screen.getByText(WEEK_SUMMARY)).toBeOnTheScreen();
  });

  it("titles a stored one from an earlier day with its dates", async () => {
    const { phone } = await createPhoneWithDrop();
    await launchApp(phone, "/insights");

    jest.setSystemTime(new Date("2027-01-10T08:00:00"));
    await setAppState("active");

    expect(screen.getByRole("heading", { name: "3 – 9 January" })).toBeOnTheScreen();
  });

  it("repeats when the tab gains focus", async () => {
    const { phone } = await createPhoneWithDrop();
    await launchApp(phone, "/insights");
    await pressTab("Journal");
    phone.fakeApi.member.syntheses.week = createSynthesis({ summary: "A newer summary." });

    await pressTab("Insights");

    expect(screen.getByText("A newer summary.")).toBeOnTheScreen();
  });

  it("repeats when the app returns to the foreground", async () => {
    const { phone } = await createPhoneWithDrop();
    await launchApp(phone, "/insights");
    phone.fakeApi.member.syntheses.week = createSynthesis({ summary: "A newer summary." });

    await setAppState("active");

    expect(screen.getByText("A newer summary.")).toBeOnTheScreen();
  });

  it("repeats after the server learns a new time zone", async () => {
    const { phone } = await createPhoneWithDrop();
    phone.fakeApi.member.account.user.timezone = "Pacific/Kiritimati";
    await launchApp(phone);
    phone.fakeApi.setFault({ type: "delay", delayMs: 2_000 }, "updateUser");
    await relaunchApp(phone);
    await pressTab("Insights");
    phone.fakeApi.member.syntheses.week = createSynthesis({ summary: "A newer summary." });

    await advanceTime(2_000);

    expect(await screen.findByText("A newer summary.")).toBeOnTheScreen();
  });

  it("shows a skeleton until the first one arrives", async () => {
    const { phone } = await createPhoneWithDrop();
    phone.fakeApi.setFault({ type: "delay", delayMs: 4_000 }, "generateSynthesis");

    await launchApp(phone, "/insights");

    expect(screen.getByRole("progressbar", { name: "Loading your summary" })).toBeOnTheScreen();
  });

  it("offers a retry after a server error", async () => {
    const { phone } = await createPhoneWithDrop();
    phone.fakeApi.setFault({ type: "refusal", status: 500, code: "internal_error" }, "generateSynthesis");
    await launchApp(phone, "/insights");
    phone.fakeApi.setFault(null);

    await pressControl("Try again");

    expect(screen.getByText(WEEK_SUMMARY)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  });
});
