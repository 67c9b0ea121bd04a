import { deviceAudioFileStore } from "./audioFileStore";
import { useDeviceAudioRecorder } from "./audioRecorder";
import { deviceFileSharer } from "./fileSharer";
import { deviceKeyValueStorage } from "./keyValueStorage";
import { deviceNetworkMonitor } from "./networkMonitor";
import { deviceReminderScheduler } from "./reminderScheduler";
import type { Services } from "./services";
import { deviceTokenStorage } from "./tokenStorage";

/** The identity providers are left to the entry point, because Google's library throws at import in Expo Go. */
export type PlatformServices = Omit<Services, "apiBaseUrl" | "identityProviders">;

export function useDeviceServices(): PlatformServices {
  return {
    fetch: (request) => fetch(request),
    audioFileStore: deviceAudioFileStore,
    audioRecorder: useDeviceAudioRecorder(),
    fileSharer: deviceFileSharer,
    keyValueStorage: deviceKeyValueStorage,
    networkMonitor: deviceNetworkMonitor,
    reminderScheduler: deviceReminderScheduler,
    tokenStorage: deviceTokenStorage,
  };
}
