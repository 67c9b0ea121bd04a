import { describe, expect, it } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { SUMMARY } from "../../../dev/fakeApi/fixtures";
import { advanceTime, launchApp, pressControl, relaunchApp, setAppState } from "../../support/app";
import { addServerEntry } from "../../support/entries";
import { createPhone, createSignedInPhone, setAirplaneMode } from "../../support/phone";

async function launchWithEntries(...entries) {
  const phone = await createSignedInPhone();
  entries.forEach((entry) => addServerEntry(phone.fakeApi, entry));
  await launchApp(phone);
  return phone;
}

describe("the list", () => {
  it("shows the empty state and the record button to a member with no entries", async () => {
    await launchWithEntries();

    expect(screen.getByText("Your first entry takes 60 seconds")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Record an entry" })).toBeOnTheScreen();
  });

  it("groups entries under their dates, newest first", async () => {
    await launchWithEntries({ daysAgo: 2 }, { daysAgo: 0 }, { daysAgo: 10 }, { daysAgo: 1 }, { daysAgo: 0 });

    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);

    expect(headings).toEqual(["Journal", "Today", "Yesterday", "Thursday 7 January", "Wednesday 30 December 2026"]);
  });

  it("shows an entry's sport, status, type, time of recording and summary", async () => {
    await launchWithEntries({ type: "competition", recordedAt: "2027-01-07T19:05:00+11:00" });

    expect(screen.getByRole("button", { name: /^Tennis/ })).toHaveTextContent(
      `TennisAnalysedCompetition · 19:05${SUMMARY}`,
    );
  });

  it("shows the stored entries after an offline launch", async () => {
    const phone = await launchWithEntries({});
    setAirplaneMode(phone, true);

    await relaunchApp(phone);

    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
  });

  it("does not call a journal empty before it has been restored", async () => {
    const { fakeApi } = createPhone();
    fakeApi.member.account.progress.activeDayCount = 12;
    const phone = await createSignedInPhone({ fakeApi });
    setAirplaneMode(phone, true);

    await launchApp(phone);

    expect(screen.getByText("Your journal is on its way")).toBeOnTheScreen();
  });
});

describe("syncing", () => {
  it("fetches new entries on pull to refresh", async () => {
    const phone = await launchWithEntries();
    addServerEntry(phone.fakeApi);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    await advanceTime();

    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
  });

  it("fetches new entries when the app returns to the foreground", async () => {
    const phone = await launchWithEntries();
    addServerEntry(phone.fakeApi);

    await setAppState("active");

    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
  });

  it("shows a toast and keeps the entries when the server is unreachable", async () => {
    const phone = await launchWithEntries({});
    phone.fakeApi.setFault({ type: "offline" });

    await setAppState("active");

    expect(screen.getByText("Can't reach Warmdown")).toBeOnTheScreen();
    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
  });
});

describe("unreadable storage", () => {
  it("opens the journal on retry once storage answers again", async () => {
    const phone = await launchWithEntries({});
    phone.keyValueStorage.isUnreadable = true;
    await relaunchApp(phone);

    phone.keyValueStorage.isUnreadable = false;
    await pressControl("Try again");

    expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  });
});
