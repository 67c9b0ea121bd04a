import { expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { launchApp, pressControl, setAppState } from "../../support/app";
import { AUDIO } from "../../support/entries";
import { openEntry } from "../../support/entryScreen";
import { createSignedInPhone, setAirplaneMode } from "../../support/phone";
import { recordEntry } from "../../support/recording";

const player = jest.requireMock("expo-audio").useAudioPlayer();

it("plays the local file while offline", async () => {
  const phone = await createSignedInPhone();
  setAirplaneMode(phone, true);
  await launchApp(phone);
  await recordEntry();
  const [audioPath] = phone.audioFileStore.files.keys();

  await pressControl("Play recording");

  expect(player.replace).toHaveBeenCalledWith({ uri: `memory://${audioPath}` });
  expect(player.play).toHaveBeenCalledTimes(1);
});

it("downloads a restored entry's audio when it is played", async () => {
  const { phone } = await openEntry();

  await pressControl("Play recording");

  expect([...phone.audioFileStore.files.values()]).toEqual([AUDIO]);
  expect(player.play).toHaveBeenCalledTimes(1);
});

it("pauses when the app returns to the foreground", async () => {
  await openEntry();
  await pressControl("Play recording");
  player.pause.mockClear();

  await setAppState("active");

  expect(player.pause).toHaveBeenCalledTimes(1);
});

it("reports a failed download", async () => {
  const { fakeApi } = await openEntry();
  fakeApi.setFault({ type: "offline" }, "downloadAudio");

  await pressControl("Play recording");

  expect(screen.getByText("Can't reach Warmdown")).toBeOnTheScreen();
});
