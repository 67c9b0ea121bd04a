import { describe, expect, it } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createDrop, createSynthesis } from "../../../dev/fakeApi/synthesisFixtures";
import { addDays } from "../../../utils/dates";
import { advanceTime, launchApp, pressControl } from "../../support/app";
import { createPhoneWithEntries, deleteOpenEntry, listDailyEntries } from "../../support/insights";
import { setAirplaneMode } from "../../support/phone";

const LAST_SUNDAY = "2027-01-03";

/** The newest week has a drop on its Sunday. */
async function createPhoneWithWeeks(weekCount) {
  const { phone, entries } = await createPhoneWithEntries(listDailyEntries(6));
  phone.fakeApi.member.finishedWeeks = Array.from({ length: weekCount }, (_, index) =>
    createSynthesis({
      finished: true,
      endDate: addDays(LAST_SUNDAY, -7 * index),
      summary: `Finished week ${index}.`,
      drops: index === 0 ? [createDrop(entries.at(-1))] : [],
    }),
  );
  return phone;
}

async function openEarlierWeeks(phone) {
  await launchApp(phone, "/insights");
  await pressControl("Earlier weeks");
}

describe("earlier weeks", () => {
  it("lists the finished weeks and not the current one", async () => {
    await openEarlierWeeks(await createPhoneWithWeeks(2));

    const titles = screen.getAllByRole("heading", { name: /–/ }).map((heading) => heading.props.children);
    expect(titles).toEqual(["28 Dec – 3 Jan", "21 – 27 December 2026"]);
  });

  it("loads the next page at the end of the list", async () => {
    await openEarlierWeeks(await createPhoneWithWeeks(25));

    fireEvent(screen.getByTestId("week-list"), "endReached");
    await advanceTime();

    expect(screen.getByTestId("week-list").props.data).toHaveLength(25);
  });

  it("says so when no week has finished", async () => {
    await openEarlierWeeks(await createPhoneWithWeeks(0));

    expect(screen.getByText("No finished weeks yet")).toBeOnTheScreen();
  });

  it("offers a retry after a server error", async () => {
    const phone = await createPhoneWithWeeks(1);
    phone.fakeApi.setFault({ type: "refusal", status: 500, code: "internal_error" }, "listSyntheses");
    await openEarlierWeeks(phone);
    phone.fakeApi.setFault(null);

    await pressControl("Try again");

    expect(screen.getByText("Finished week 0.")).toBeOnTheScreen();
  });

  it("loads by itself when the connection returns", async () => {
    const phone = await createPhoneWithWeeks(1);
    await launchApp(phone, "/insights");
    act(() => setAirplaneMode(phone, true));
    await pressControl("Earlier weeks");

    act(() => setAirplaneMode(phone, false));

    expect(await screen.findByText("Finished week 0.")).toBeOnTheScreen();
  });

  it("discards the loaded weeks when an entry is deleted offline", async () => {
    const phone = await createPhoneWithWeeks(1);
    await openEarlierWeeks(phone);
    await pressControl("Open Sunday's training");
    act(() => setAirplaneMode(phone, true));

    await deleteOpenEntry();

    expect(screen.getByText("You are offline")).toBeOnTheScreen();
    expect(screen.queryByText("Finished week 0.")).toBeNull();
  });
});
