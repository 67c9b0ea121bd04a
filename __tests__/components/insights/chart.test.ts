import { describe, expect, it } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { LineChart } from "react-native-gifted-charts";
import { colors } from "../../../constants/theme";
import { createSynthesis } from "../../../dev/fakeApi/synthesisFixtures";
import { launchApp, pressControl } from "../../support/app";
import {
  createPhoneWithDrop,
  createPhoneWithEntries,
  deleteOpenEntry,
  getChartLabel,
  listDailyEntries,
} from "../../support/insights";

function listPerformancePoints() {
  return screen.UNSAFE_getByType(LineChart).props.dataSet.find(({ color }) => color === colors.accent).data;
}

describe("the graph", () => {
  it("gives way to the empty state below 3 entries in the period", async () => {
    const { phone } = await createPhoneWithEntries([{ daysAgo: 0 }, { daysAgo: 6 }, { daysAgo: 7 }]);

    await launchApp(phone, "/insights");

    expect(screen.getByText("Log 3 entries to see your first weekly view.")).toBeOnTheScreen();
    expect(screen.queryByRole("img", { name: /^Graph of/ })).toBeNull();
  });

  it("leaves a gap for each unlogged day", async () => {
    const { phone } = await createPhoneWithDrop();

    await launchApp(phone, "/insights");

    const gaps = listPerformancePoints().map(({ value }) => value === undefined);
    expect(gaps).toEqual([false, false, true, false, false, true, false]);
  });

  it("marks the day that the server reports as a drop", async () => {
    const { phone } = await createPhoneWithDrop();

    await launchApp(phone, "/insights");

    expect(listPerformancePoints().findIndex(({ dataPointColor }) => dataPointColor === colors.danger)).toBe(4);
  });

  it("marks no drop that the server does not report", async () => {
    const { phone } = await createPhoneWithDrop();
    phone.fakeApi.member.syntheses.week = createSynthesis({ drops: [] });

    await launchApp(phone, "/insights");

    expect(getChartLabel()).not.toContain("Drop");
  });

  it("has a text alternative", async () => {
    const { phone } = await createPhoneWithDrop();

    await launchApp(phone, "/insights");

    expect(getChartLabel()).toBe(
      "Graph of the last 7 days, 5 logged. Performance between 3 and 8 out of 10. " +
        "Mental energy steady at 4 out of 5. Sleep steady at 4 out of 5. Drop on Thursday 7 January.",
    );
  });

  it("covers 30 days after the toggle", async () => {
    const { phone } = await createPhoneWithEntries(listDailyEntries(31));
    await launchApp(phone, "/insights");

    await pressControl("30 days", "radio");

    expect(getChartLabel()).toContain("last 30 days, 29 logged");
  });

  it("leaves unrated entries out of the average", async () => {
    const { phone } = await createPhoneWithEntries([{ performance: 6 }, { performance: 9 }, { performance: null }]);

    await launchApp(phone, "/insights");

    expect(screen.getByText("7.5")).toBeOnTheScreen();
  });

  it("draws only energy and sleep when no entry has a performance rating", async () => {
    const { phone } = await createPhoneWithEntries(listDailyEntries(3, { performance: null }));

    await launchApp(phone, "/insights");

    const lineColors = screen.UNSAFE_getByType(LineChart).props.dataSet.map(({ color }) => color);
    expect(lineColors).toEqual([colors.space, colors.success]);
    expect(screen.getByText("No performance ratings")).toBeOnTheScreen();
  });

  it("loses a deleted entry", async () => {
    const { phone } = await createPhoneWithDrop();
    await launchApp(phone, "/insights");
    await pressControl("Open Thursday's match");

    await deleteOpenEntry();

    expect(listPerformancePoints()[4].value).toBeUndefined();
    expect(getChartLabel()).toContain("4 logged. Performance steady at 8");
  });
});

describe("selecting a day", () => {
  it("shows the values of the logged day nearest to a touch", async () => {
    const { phone } = await createPhoneWithEntries([{ daysAgo: 25, performance: 9 }, ...listDailyEntries(3)]);
    await launchApp(phone, "/insights");
    await pressControl("30 days", "radio");

    act(() => fireGestureHandler(getByGestureTestId("chart-tap"), [{ x: 0 }]));

    expect(screen.getByText("Tuesday 15 December")).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Performance 9 of 10" })).toBeOnTheScreen();
  });

  it("steps over unlogged days and leads to the day's entry", async () => {
    const { phone, droppedEntry } = await createPhoneWithDrop();
    const app = await launchApp(phone, "/insights");

    await pressControl("Previous logged day");
    await pressControl("Previous logged day");
    await pressControl(/^Tennis · Competition/);

    expect(app.getPathname()).toBe(`/entry/${droppedEntry.id}`);
  });
});

describe("wellbeing averages", () => {
  it.each([
    [{ sleepQuality: 5 }, "Sleep quality averaged 4.0 of 5, down 1.0, worse"],
    [{ soreness: 4 }, "Soreness averaged 2.0 of 5, down 2.0, better"],
    [{ nutrition: 4 }, "Nutrition averaged 4.0 of 5, unchanged"],
    [{ mentalEnergy: 3 }, "Mental energy averaged 4.0 of 5, up 1.0, better"],
    [{ mentalEnergy: 3, daysAgo: 14 }, "Mental energy averaged 4.0 of 5"],
  ])("after an earlier entry with %j read: %s", async (earlierFields, expectedLabel) => {
    const { phone } = await createPhoneWithEntries([...listDailyEntries(3), { daysAgo: 7, ...earlierFields }]);

    await launchApp(phone, "/insights");

    expect(screen.getByRole("img", { name: expectedLabel })).toBeOnTheScreen();
  });
});
