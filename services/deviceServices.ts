import { deviceAudioFileStore } from "./audioFileStore";
import { deviceAudioRecorder } from "./audioRecorder";
import { deviceFileSharer } from "./fileSharer";
import { deviceKeyValueStorage } from "./keyValueStorage";
import { deviceNetworkMonitor } from "./networkMonitor";
import { deviceReminderScheduler } from "./reminderScheduler";
import type { Services } from "./services";
import { deviceTokenStorage } from "./tokenStorage";

/** The identity providers are left to the entry point, because Google's library throws at import in Expo Go. */
export const deviceServices: Omit<Services, "apiBaseUrl" | "identityProviders"> = {
  fetch: (request) => fetch(request),
  audioFileStore: deviceAudioFileStore,
  audioRecorder: deviceAudioRecorder,
  fileSharer: deviceFileSharer,
  keyValueStorage: deviceKeyValueStorage,
  networkMonitor: deviceNetworkMonitor,
  reminderScheduler: deviceReminderScheduler,
  tokenStorage: deviceTokenStorage,
};
