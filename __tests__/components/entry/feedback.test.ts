import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { INSIGHT } from "../../../dev/fakeApi/fixtures";
import { advanceTime, launchApp, pressControl } from "../../support/app";
import { openEntry } from "../../support/entryScreen";
import { createSignedInPhone, setAirplaneMode } from "../../support/phone";
import { recordEntry } from "../../support/recording";

jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "GB" }] }));

describe("feedback", () => {
  it("shows the learning and each suggestion with its evidence", async () => {
    await openEntry();

    for (const text of [INSIGHT.learning, ...INSIGHT.suggestions, ...INSIGHT.suggestionEvidence]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("shows the wellbeing values", async () => {
    await openEntry({ sleepQuality: 2, sleepHours: 5.5, soreness: 3 });

    expect(screen.getByLabelText("Sleep quality 2 of 5 5.5 h")).toBeOnTheScreen();
    expect(screen.getByLabelText("Soreness 3 of 5")).toBeOnTheScreen();
  });

  it("says that no words were heard when the transcript is empty", async () => {
    await openEntry({ transcript: "" });

    expect(screen.getByText(/We heard no words/)).toBeOnTheScreen();
  });

  it("explains an unknown entry id", async () => {
    await launchApp(await createSignedInPhone(), "/entry/unknown");

    expect(screen.getByText("This entry isn't here")).toBeOnTheScreen();
  });
});

describe("progress", () => {
  it.each([
    ["uploaded", "Writing down your words"],
    ["transcribed", "Finding what to try next"],
  ])("names the current stage of an entry that is %s", async (status, expectedStage) => {
    await openEntry({ status });

    expect(screen.getByRole("progressbar")).toHaveAccessibleName(expectedStage);
  });

  it("shows the suggestions of an entry saved offline once the phone is back online", async () => {
    const phone = await createSignedInPhone();
    setAirplaneMode(phone, true);
    await launchApp(phone);
    await recordEntry();
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();

    setAirplaneMode(phone, false);
    await advanceTime(1_000);

    expect(screen.getAllByTestId("suggestion")).toHaveLength(2);
  });

  it("offers a retry when the upload times out after 15 seconds", async () => {
    const phone = await createSignedInPhone();
    phone.fakeApi.setFault({ type: "delay", delayMs: 60_000 }, "uploadAudio");
    await launchApp(phone);
    await recordEntry();

    await advanceTime(15_000);

    expect(screen.getByRole("button", { name: "Try now" })).toBeOnTheScreen();
  });
});

describe("safety messages", () => {
  function openSafetyMessage(kind) {
    return openEntry({ insight: { ...INSIGHT, kind, suggestions: [], suggestionEvidence: [] } });
  }

  it("calls the helpline of the phone's region from the supportive message", async () => {
    await openSafetyMessage("support");

    await pressControl(/Call 116 123/);

    expect(Linking.openURL).toHaveBeenCalledWith("tel:116123");
  });

  it("switches the contacts to another region", async () => {
    await openSafetyMessage("support");

    await pressControl(/Change region/);
    await pressControl("Australia", "radio");

    expect(screen.getByText("Call 13 11 14")).toBeOnTheScreen();
  });

  it("offers only emergency numbers with the medical message", async () => {
    await openSafetyMessage("medical");

    expect(screen.getAllByText(/^Call /).map((text) => text.props.children)).toEqual(["Call 999", "Call 112"]);
  });

  it("links to support from a borderline entry", async () => {
    await openEntry({ insight: { ...INSIGHT, showSupportLink: true } });

    await pressControl(/Get support/);

    expect(screen).toHavePathname("/support");
  });
});
