import { expect, it } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp, pressControl } from "../../support/app";
import { TODAY } from "../../support/clock";
import { addServerEntry } from "../../support/entries";
import { createSignedInPhone } from "../../support/phone";
import { getSlider, rateWellbeing, recordAudio, setSlider } from "../../support/recording";

async function openWellbeingStep(earlierEntry?) {
  const phone = await createSignedInPhone();
  if (earlierEntry) {
    addServerEntry(phone.fakeApi, earlierEntry);
  }

  await launchApp(phone);
  await recordAudio();
  return phone;
}

function getNewestServerEntry({ fakeApi }) {
  return [...fakeApi.member.entries.values()].at(-1);
}

it("disables saving until all four ratings are set", async () => {
  await openWellbeingStep();

  setSlider("Sleep quality", 2);
  setSlider("Soreness", 2);
  setSlider("Nutrition", 2);

  expect(screen.getByRole("button", { name: "Save entry" })).toBeDisabled();
});

it("takes a touch on the resting thumb as the middle value", async () => {
  await openWellbeingStep();

  fireEvent(getSlider("Soreness"), "slidingComplete", 3);

  expect(screen.getByLabelText("Soreness")).toHaveAccessibilityValue({ text: "3 · Noticeable" });
});

it("steps a rating with a screen reader's gesture", async () => {
  await openWellbeingStep();
  setSlider("Soreness", 3);

  fireEvent(screen.getByLabelText("Soreness"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(screen.getByLabelText("Soreness")).toHaveAccessibilityValue({ text: "4 · Sore" });
});

it("saves the entry with its ratings and leaves untouched optional values empty", async () => {
  const phone = await openWellbeingStep();
  rateWellbeing();
  setSlider("Soreness", 1);

  await pressControl("Save entry");

  expect(getNewestServerEntry(phone)).toMatchObject({
    type: "training",
    sportId: "tennis",
    localDate: TODAY,
    durationSec: 5,
    sleepQuality: 4,
    soreness: 1,
    sleepHours: null,
    performance: null,
  });
});

it("lands on the entry's detail screen after saving", async () => {
  const phone = await openWellbeingStep();
  rateWellbeing();

  await pressControl("Save entry");

  expect(screen).toHavePathname(`/entry/${getNewestServerEntry(phone).id}`);
});

it("steps the hours slept by half an hour", async () => {
  await openWellbeingStep();

  await pressControl("More hours");
  await pressControl("More hours");

  expect(screen.getByText("7.5")).toBeOnTheScreen();
});

it("saves no value for optional fields that were cleared again", async () => {
  const phone = await openWellbeingStep();
  rateWellbeing();
  setSlider("Performance", 8);
  await pressControl("More hours");

  await pressControl("Clear performance");
  await pressControl("Clear hours slept");
  await pressControl("Save entry");

  expect(getNewestServerEntry(phone)).toMatchObject({ sleepHours: null, performance: null });
});

it.each([
  [0, "2 · Restless"],
  [1, "Not set"],
])("after an entry %i days ago, sleep quality starts as %j", async (daysAgo, expectedText) => {
  await openWellbeingStep({ daysAgo, sleepQuality: 2 });

  expect(screen.getByLabelText("Sleep quality")).toHaveAccessibilityValue({ text: expectedText });
});

it("reports a full disk and keeps the audio", async () => {
  const phone = await openWellbeingStep();
  rateWellbeing();
  phone.keyValueStorage.isFull = true;

  await pressControl("Save entry");

  expect(screen.getByText("Couldn't save to this phone")).toBeOnTheScreen();
  expect(phone.audioFileStore.files.size).toBe(1);
});
