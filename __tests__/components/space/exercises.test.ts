import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { ADJUSTMENTS } from "../../../constants/spaceContent";
import { FakeApi } from "../../../dev/fakeApi/FakeApi";
import { advanceTime, launchApp, pressControl, pressTab } from "../../support/app";
import { createSignedInPhone } from "../../support/phone";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));

async function launchUnlocked(initialUrl) {
  const fakeApi = new FakeApi();
  fakeApi.member.account.progress.spaceUnlocked = true;
  const phone = await createSignedInPhone({ fakeApi });
  await launchApp(phone, initialUrl);
  return phone;
}

async function advanceBreaths(breathCount) {
  for (let index = 0; index < breathCount; index += 1) {
    await advanceTime(4_000);
    await advanceTime(6_000);
  }
}

function getPrompt() {
  return screen.getByText(/\?$/).props.children;
}

describe("the unlocked Space", () => {
  it.each([
    ["/space", "Space"],
    ["/reflect", "Reflect"],
    ["/reset", "Reset"],
    ["/reconnect", "Reconnect"],
  ])("shows no digits at %s", async (url, title) => {
    await launchUnlocked(url);

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
    expect(screen.queryByText(/\d/)).toBeNull();
  });
});

describe("Reflect", () => {
  it.each([
    [[3_999], "Breathe in"],
    [[4_000], "Breathe out"],
    [[4_000, 5_999], "Breathe out"],
    [[4_000, 6_000], "Breathe in"],
  ])("after %j ms says “%s”", async (durationsMs, expectedInstruction) => {
    await launchUnlocked("/reflect");

    for (const durationMs of durationsMs) {
      await advanceTime(durationMs);
    }

    expect(screen.getByText(expectedInstruction)).toBeOnTheScreen();
  });

  it("marks each of its 12 phases with a soft haptic", async () => {
    await launchUnlocked("/reflect");

    await advanceBreaths(7);

    expect(jest.mocked(impactAsync).mock.calls).toEqual(Array(12).fill(["soft"]));
  });

  it("keeps the screen awake", async () => {
    await launchUnlocked("/reflect");

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("ends on its line after 60 seconds", async () => {
    await launchUnlocked("/reflect");

    await advanceBreaths(6);

    expect(screen.getByText("A loss is information, not identity.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
  });
});

describe("Reset", () => {
  it("shows only the chosen adjustment", async () => {
    await launchUnlocked("/reset");

    await pressControl(ADJUSTMENTS[1]);

    expect(ADJUSTMENTS.filter((adjustment) => screen.queryByText(adjustment))).toEqual([ADJUSTMENTS[1]]);
  });

  it("discards the adjustment after 6 seconds", async () => {
    await launchUnlocked("/reset");
    await pressControl(ADJUSTMENTS[1]);

    await advanceTime(6_000);

    expect(screen.queryByText(ADJUSTMENTS[1])).toBeNull();
  });

  it("stores nothing and makes no request", async () => {
    const phone = await launchUnlocked("/");
    const storedValues = new Map(phone.keyValueStorage.values);
    const requestLog = [...phone.fakeApi.requestLog];

    await pressTab("Space");
    await pressControl(/^Reset/);
    await pressControl(ADJUSTMENTS[1]);
    await advanceTime(6_000);
    await pressControl("Done");

    expect(phone.keyValueStorage.values).toEqual(storedValues);
    expect(phone.fakeApi.requestLog).toEqual(requestLog);
  });
});

describe("Reconnect", () => {
  it("rotates through at least 20 prompts without a repeat", async () => {
    await launchUnlocked("/reconnect");
    const prompts = new Set();

    for (let index = 0; index < 20; index += 1) {
      prompts.add(getPrompt());
      await advanceTime(12_000);
    }

    expect(prompts.size).toBe(20);
  });

  it("shows another prompt on a tap", async () => {
    await launchUnlocked("/reconnect");
    const firstPrompt = getPrompt();

    await pressControl("Another question");

    expect(getPrompt()).not.toBe(firstPrompt);
  });

  it("keeps the prompt while paused", async () => {
    await launchUnlocked("/reconnect");
    const firstPrompt = getPrompt();

    await pressControl("Stay with this one");
    await advanceTime(60_000);

    expect(getPrompt()).toBe(firstPrompt);
  });
});
