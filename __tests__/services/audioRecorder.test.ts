import { expect, it, jest } from "@jest/globals";
import { renderHook } from "@testing-library/react-native";
import { getRecordingPermissionsAsync, setAudioModeAsync, setIsAudioActiveAsync, useAudioRecorder } from "expo-audio";
import { Platform } from "react-native";
import { useDeviceAudioRecorder } from "../../services/audioRecorder";

jest.mock("expo-audio", () => ({
  useAudioRecorder: jest.fn(),
  AudioQuality: { MEDIUM: 64 },
  IOSOutputFormat: { MPEG4AAC: "aac " },
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

const nativeRecorder = {
  uri: "file:///documents/recording.m4a",
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  isRecording: true,
  getStatus: () => ({ durationMillis: 1_200 }),
};

function renderRecorder(overrides = {}) {
  useAudioRecorder.mockReturnValue({ ...nativeRecorder, ...overrides });
  return renderHook(() => useDeviceAudioRecorder()).result.current;
}

it("records mono AAC at 32 kbps into the document directory", async () => {
  await renderRecorder().startRecording();

  expect(nativeRecorder.prepareToRecordAsync.mock.calls[0][0]).toMatchObject({
    extension: ".m4a",
    numberOfChannels: 1,
    bitRate: 32_000,
    directory: "document",
    android: { outputFormat: "mpeg4", audioEncoder: "aac" },
    ios: { outputFormat: "aac " },
  });
});

it("stops a recorder that fails to start, so that it can be prepared again", async () => {
  nativeRecorder.record.mockImplementationOnce(() => {
    throw new Error("microphone is busy");
  });

  await expect(renderRecorder().startRecording()).rejects.toThrow("microphone is busy");

  expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
});

it("rejects when the recorder silently fails to start", async () => {
  await expect(renderRecorder({ isRecording: false }).startRecording()).rejects.toThrow("recorder did not start");
});

it("deactivates the audio session after a recording on iOS only", async () => {
  const recording = await renderRecorder().startRecording();

  await recording.stop();

  expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.select({ ios: [[false]], android: [] }));
});

it("enables recording together with playback in silent mode", async () => {
  await renderRecorder().startRecording();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
});

it("reports silence when the recorder gives no metering value", async () => {
  const recording = await renderRecorder().startRecording();

  expect(recording.getStatus()).toEqual({ isRecording: true, durationMs: 1_200, levelDb: -160 });
});

it("resolves to the file's URI on stop", async () => {
  const recording = await renderRecorder().startRecording();

  expect(await recording.stop()).toBe(nativeRecorder.uri);
});

it.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "denied"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
])("maps the permission %j to %s", async (response, expectedState) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);

  expect(await renderRecorder().getPermission()).toBe(expectedState);
});
