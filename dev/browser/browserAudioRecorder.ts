import { useDeviceAudioRecorder, type AudioRecorder } from "../../services/audioRecorder";
import type { PermissionState } from "../../types/permission";

const PERMISSION_STATES = { prompt: "undetermined", granted: "granted", denied: "blocked" } as const;

/** In a browser, expo-audio would prompt as soon as the permission is read. */
async function getPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return PERMISSION_STATES[state];
}

export function useBrowserAudioRecorder(): AudioRecorder {
  // In a browser, the `forDuration` timer outlives an early stop and then throws.
  return { ...useDeviceAudioRecorder({ forDuration: undefined }), getPermission };
}
