import {
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
  type AudioRecorder as NativeRecorder,
  type RecordingOptions,
  type RecordingStartOptions,
} from "expo-audio";
import noop from "lodash/noop";
import { Platform } from "react-native";
import { MAX_RECORDING_SEC } from "../constants/limits";
import type { PermissionState } from "../types/permission";
import { toPermissionState } from "../utils/permission";

export type RecordingStatus = {
  /** False once the system has paused the recorder, as it does for a phone call. */
  isRecording: boolean;
  durationMs: number;
  /** -160 (silence) to 0. */
  levelDb: number;
};

export interface Recording {
  getStatus(): RecordingStatus;
  /** Resolves to the URI of the finished file, or null when the recorder wrote none. */
  stop(): Promise<string | null>;
}

export interface AudioRecorder {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  startRecording(): Promise<Recording>;
}

const SILENCE_DB = -160;

const RECORDING_OPTIONS: RecordingOptions = {
  extension: ".m4a",
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  // The default is the cache directory, which the system may purge.
  directory: "document",
  android: { outputFormat: "mpeg4", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: {},
};

/** The app stops at the limit itself. This keeps the file within the server's limit if JavaScript stalls. */
const START_OPTIONS: RecordingStartOptions = { forDuration: MAX_RECORDING_SEC + 1 };

async function startRecording(recorder: NativeRecorder, startOptions: RecordingStartOptions): Promise<Recording> {
  // iOS rejects `allowsRecording` without `playsInSilentMode`.
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: "doNotMix" });
  // Without options, iOS would overwrite the previous recording's file.
  await recorder.prepareToRecordAsync(RECORDING_OPTIONS);

  try {
    recorder.record(startOptions);
    if (!recorder.isRecording) {
      throw new Error("recorder did not start");
    }
  } catch (error) {
    // Android refuses to prepare again until the recorder has been stopped.
    await recorder.stop();
    throw error;
  }

  return {
    getStatus() {
      // On iOS only the property reflects the real recorder; the status holds the last state that was requested.
      const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      return { isRecording: recorder.isRecording, durationMs: durationMillis, levelDb: metering };
    },
    async stop() {
      await recorder.stop();

      // Lets the athlete's music resume. On Android the same call would disable playback.
      if (Platform.OS === "ios") {
        await setIsAudioActiveAsync(false).catch(noop);
      }
      return recorder.uri;
    },
  };
}

/** Call this in the root component: unmounting releases the recorder, which on Android leaves an unplayable file. */
export function useDeviceAudioRecorder(startOptions = START_OPTIONS): AudioRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);

  return {
    getPermission: async () => toPermissionState(await getRecordingPermissionsAsync()),
    requestPermission: async () => toPermissionState(await requestRecordingPermissionsAsync()),
    startRecording: () => startRecording(recorder, startOptions),
  };
}
