import { expect, it } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { advanceTime, launchApp, pressControl, relaunchApp, setAppState } from "../../support/app";
import { createSignedInPhone } from "../../support/phone";
import { rateWellbeing, startRecording } from "../../support/recording";

async function launchAndRecord(durationMs) {
  const phone = await createSignedInPhone();
  await launchApp(phone);
  await startRecording();
  await advanceTime(durationMs);
  return phone;
}

async function receiveCall(phone) {
  phone.audioRecorder.isRecording = false;
  await advanceTime(100);
}

function lockScreen() {
  return setAppState("background");
}

it.each([
  ["a call", receiveCall],
  ["a screen lock", lockScreen],
])("keeps the audio for the next launch after %s 20 seconds into a recording", async (_cause, interruptRecording) => {
  const phone = await launchAndRecord(20_000);

  await interruptRecording(phone);
  expect(screen.getByRole("heading", { name: "How are you today?" })).toBeOnTheScreen();
  await relaunchApp(phone);
  await pressControl("Finish entry");
  rateWellbeing();
  await pressControl("Save entry");

  expect([...phone.fakeApi.member.entries.values()]).toMatchObject([{ durationSec: 20 }]);
  expect([...phone.fakeApi.member.audio.values()]).toEqual([phone.audioRecorder.output]);
});

it("stores a draft when the screen unmounts during a recording", async () => {
  const phone = await launchAndRecord(5_000);

  await relaunchApp(phone);

  expect(screen.getByText("Tennis · Today · 0:05")).toBeOnTheScreen();
});

it("stops and asks first when the athlete goes back during a recording", async () => {
  const phone = await launchAndRecord(5_000);

  act(() => router.back());
  await advanceTime();

  expect(screen.getByText("Keep this recording?")).toBeOnTheScreen();
  expect(phone.audioRecorder.isRecording).toBe(false);
});

it("offers a recording left for later on the Journal tab", async () => {
  await launchAndRecord(5_000);

  await pressControl("Close");
  await pressControl("Finish later");

  expect(screen.getByRole("button", { name: "Finish entry" })).toBeOnTheScreen();
});

it("removes a discarded recording and its audio", async () => {
  const phone = await launchAndRecord(5_000);

  await pressControl("Close");
  await pressControl("Discard recording");

  expect(screen).toHavePathname("/journal");
  expect(screen.queryByText("Unfinished entry")).toBeNull();
  expect(phone.audioFileStore.files.size).toBe(0);
});
