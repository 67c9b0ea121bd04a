import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
  type RecordingStartOptions,
} from "expo-audio";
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

export async function startRecording(startOptions: RecordingStartOptions): Promise<Recording> {
  // iOS rejects `allowsRecording` without `playsInSilentMode`.
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: "doNotMix" });

  // `useAudioRecorder` releases its recorder on unmount, which on Android leaves an unfinished, unplayable file.
  // The native constructor reads the platform's options from the top level.
  const platformOptions = Platform.OS === "ios" ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
  recorder.record(startOptions);

  return {
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, levelDb: metering };
    },
    async stop() {
      await recorder.stop();
      const { uri } = recorder;
      recorder.release();
      return uri;
    },
  };
}

export const deviceAudioRecorder: AudioRecorder = {
  getPermission: async () => toPermissionState(await getRecordingPermissionsAsync()),
  requestPermission: async () => toPermissionState(await requestRecordingPermissionsAsync()),
  // The app stops at the limit. `forDuration` keeps the file within the server's limit if JavaScript stalls.
  startRecording: () => startRecording({ forDuration: MAX_RECORDING_SEC + 1 }),
};
