import { describe, expect, it } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { launchApp, pressControl, pressTab } from "../../support/app";
import { createPhoneWithEntries, deleteOpenEntry, listDailyEntries } from "../../support/insights";
import { createPhone, createSignedInPhone, setAirplaneMode } from "../../support/phone";
import { recordEntry } from "../../support/recording";

async function launchWithActiveDays(dayCount, initialUrl = "/") {
  const { phone } = await createPhoneWithEntries(listDailyEntries(dayCount));
  const app = await launchApp(phone, initialUrl);
  return { phone, app };
}

async function recordEntryAndReturn() {
  await recordEntry();
  await pressControl("Back");
}

describe("the locked Space", () => {
  it("shows the active days and offers no exercise", async () => {
    await launchWithActiveDays(29, "/space");

    expect(screen.getByRole("heading", { name: "29 of 30 active days" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Reflect/ })).toBeNull();
  });

  it("counts two entries on the same day as one active day", async () => {
    await launchWithActiveDays(28);

    await recordEntryAndReturn();
    await recordEntryAndReturn();
    await pressTab("Space");

    expect(screen.getByRole("heading", { name: "29 of 30 active days" })).toBeOnTheScreen();
  });

  it("shows the server's count on a phone that has not restored the journal", async () => {
    const { fakeApi } = createPhone();
    fakeApi.member.account.progress.activeDayCount = 12;
    const phone = await createSignedInPhone({ fakeApi });
    setAirplaneMode(phone, true);

    await launchApp(phone, "/space");

    expect(screen.getByRole("heading", { name: "12 of 30 active days" })).toBeOnTheScreen();
  });

  it.each(["/reflect", "/reset", "/reconnect"])("redirects a deep link to %s", async (url) => {
    const { app } = await launchWithActiveDays(29, url);

    expect(app.getPathname()).toBe("/space");
    expect(screen.getByRole("heading", { name: "29 of 30 active days" })).toBeOnTheScreen();
  });
});

describe("unlocking the Space", () => {
  it.each(["online", "offline"])("happens with the first entry of the 30th day, %s", async (connection) => {
    const { phone } = await launchWithActiveDays(29);
    act(() => setAirplaneMode(phone, connection === "offline"));

    await recordEntryAndReturn();
    await pressTab("Space");

    expect(screen.getAllByRole("button", { name: /^(Reflect|Reset|Reconnect)/ })).toHaveLength(3);
  });

  it("outlasts a deletion and a relaunch", async () => {
    const { phone } = await launchWithActiveDays(29);
    await recordEntry();
    await deleteOpenEntry();

    screen.unmount();
    await launchApp(phone, "/reflect");

    expect(screen.getByText("Breathe in")).toBeOnTheScreen();
  });
});
