import { deviceAudioRecorder, startRecording, type AudioRecorder } from "../../services/audioRecorder";

const PERMISSION_STATES = { prompt: "undetermined", granted: "granted", denied: "blocked" } as const;

export const browserAudioRecorder: AudioRecorder = {
  // In a browser, expo-audio prompts as soon as the permission is read.
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return PERMISSION_STATES[state];
  },
  requestPermission: deviceAudioRecorder.requestPermission,
  // In a browser, the `forDuration` timer outlives an early stop and then throws.
  startRecording: () => startRecording({}),
};
