import type { AudioFileStore } from "./audioFileStore";
import type { AudioRecorder } from "./audioRecorder";
import type { FileSharer } from "./fileSharer";
import type { IdentityProvider } from "./identityProvider";
import type { KeyValueStorage } from "./keyValueStorage";
import type { NetworkMonitor } from "./networkMonitor";
import type { ReminderScheduler } from "./reminderScheduler";
import type { TokenStorage } from "./tokenStorage";

/** Everything outside JavaScript that the app depends on. Each entry point passes its own set to `AppRoot`. */
export type Services = {
  apiBaseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  audioFileStore: AudioFileStore;
  audioRecorder: AudioRecorder;
  fileSharer: FileSharer;
  identityProviders: IdentityProvider[];
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  reminderScheduler: ReminderScheduler;
  tokenStorage: TokenStorage;
};
