import type { PlatformServices } from "../../services/deviceServices";
import { FakeScheduler } from "../standIns/FakeScheduler";
import { browserAudioFileStore } from "./browserAudioFileStore";
import { useBrowserAudioRecorder } from "./browserAudioRecorder";
import { browserKeyValueStorage } from "./browserKeyValueStorage";

const TOKEN_KEY = "sessionToken";

const browserServices: Omit<PlatformServices, "audioRecorder"> = {
  fetch: (request) => fetch(request),
  audioFileStore: browserAudioFileStore,
  keyValueStorage: browserKeyValueStorage,
  reminderScheduler: new FakeScheduler(),

  tokenStorage: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },

  networkMonitor: {
    subscribe(listener) {
      const controller = new AbortController();
      window.addEventListener("online", () => listener(true), { signal: controller.signal });
      window.addEventListener("offline", () => listener(false), { signal: controller.signal });
      listener(navigator.onLine);
      return () => controller.abort();
    },
  },

  fileSharer: {
    async shareText(text) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([text], { type: "text/plain" }));
      link.download = "warmdown-transcripts.txt";
      link.click();
    },
    // A download belongs to the browser, so there is no file to delete.
    deleteSharedFile: () => Promise.resolve(),
  },
};

/** Stand-ins for the device services in the browser preview. */
export function useBrowserServices(): PlatformServices {
  return { ...browserServices, audioRecorder: useBrowserAudioRecorder() };
}
