import { describe, expect, it } from "@jest/globals";
import { range } from "lodash";
import { addDays } from "../../utils/dates";
import { getFoundingProgress } from "../../utils/foundingProgress";

function getProgress({ today, foundingDayCount, activeDayCount = foundingDayCount, entryDates = [] }) {
  return getFoundingProgress({
    membership: { foundingStatus: "in_progress", windowStart: "2027-01-01", windowEnd: "2027-02-14" },
    progress: { activeDayCount, foundingDayCount },
    entries: entryDates.map((localDate) => ({ localDate })),
    today,
  });
}

describe("getFoundingProgress", () => {
  it.each([
    ["2027-01-01", "44 days left in window"],
    ["2027-02-13", "1 day left in window"],
    ["2027-02-14", "last day of window"],
    ["2027-02-15", "window lapsed"],
  ])("describes %s as %s", (today, expectedText) => {
    const { headline } = getProgress({ today, foundingDayCount: 0 });

    expect(headline).toBe(`0 of 30 active days · ${expectedText}`);
  });

  it.each([
    [
      "counts two unsent entries of one date once",
      { foundingDayCount: 1, entryDates: ["2027-01-01", "2027-01-02", "2027-01-02"] },
      2,
    ],
    ["ignores an unsent entry after the window", { foundingDayCount: 1, entryDates: ["2027-01-01", "2027-02-15"] }, 1],
    [
      "ignores a day that reached the server too late",
      { foundingDayCount: 1, activeDayCount: 2, entryDates: ["2027-01-01", "2027-01-02"] },
      1,
    ],
    ["keeps the server's count before the journal is restored", { foundingDayCount: 18 }, 18],
  ])("%s", (_behaviour, input, expectedDayCount) => {
    const { dayCount } = getProgress({ today: "2027-02-15", ...input });

    expect(dayCount).toBe(expectedDayCount);
  });

  it("asks for the last missing day on the last date", () => {
    const { message } = getProgress({ today: "2027-02-14", foundingDayCount: 29 });

    expect(message).toMatch(/^Log an entry today/);
  });

  it("does not report a lapse while the 30th day is waiting to upload", () => {
    const entryDates = range(30).map((dayIndex) => addDays("2027-02-14", -dayIndex));

    const { headline } = getProgress({ today: "2027-02-15", foundingDayCount: 29, entryDates });

    expect(headline).toBe("30 of 30 active days · waiting to upload");
  });

  it("does not ask for more days than remain", () => {
    const { message } = getProgress({ today: "2027-02-14", foundingDayCount: 29, entryDates: ["2027-02-14"] });

    expect(message).toMatch(/^Too few days remain/);
  });
});
