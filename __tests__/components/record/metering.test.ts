import { expect, it, jest } from "@jest/globals";
import * as textModule from "../../../components/ui/Text";
import * as waveformModule from "../../../components/ui/Waveform";
import { advanceTime, launchApp } from "../../support/app";
import { createSignedInPhone } from "../../support/phone";
import { startRecording } from "../../support/recording";

const renderWaveform = jest.spyOn(waveformModule, "Waveform");
// Every other part of the screen contains text, so a render of any of them would render `Text`.
const renderText = jest.spyOn(textModule, "Text");

it("draws the input level as the newest bar", async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);
  await startRecording();

  phone.audioRecorder.levelDb = 0;
  await advanceTime(100);

  expect(renderWaveform.mock.lastCall[0].levels.slice(-2)).toEqual([0, 1]);
});

it("re-renders only the waveform for a metering sample", async () => {
  await launchApp(await createSignedInPhone());
  await startRecording();
  await advanceTime(1_000);
  jest.clearAllMocks();

  await advanceTime(100);

  expect(renderWaveform).toHaveBeenCalledTimes(1);
  expect(renderText).not.toHaveBeenCalled();
});
