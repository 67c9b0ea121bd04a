import { act } from "@testing-library/react-native";
import { FakeApi, MEMBER_ID } from "../../dev/fakeApi/FakeApi";
import { FakeAudioRecorder } from "../../dev/standIns/FakeAudioRecorder";
import { FakeFileSharer } from "../../dev/standIns/FakeFileSharer";
import { FakeNetworkMonitor } from "../../dev/standIns/FakeNetworkMonitor";
import { FakeScheduler } from "../../dev/standIns/FakeScheduler";
import { MemoryAudioFileStore } from "../../dev/standIns/MemoryAudioFileStore";
import { MemoryKeyValueStorage } from "../../dev/standIns/MemoryKeyValueStorage";
import { MemoryTokenStorage } from "../../dev/standIns/MemoryTokenStorage";
import { createSession } from "../../sync/session";

/** The services of one phone with a fresh install. Its storage survives a relaunch of the app. */
export function createPhone(fakeApi = new FakeApi()) {
  const audioFileStore = new MemoryAudioFileStore();

  return {
    fakeApi,
    apiBaseUrl: "http://api.warmdown.test",
    fetch: fakeApi.fetch,
    audioFileStore,
    audioRecorder: new FakeAudioRecorder(audioFileStore),
    fileSharer: new FakeFileSharer(),
    identityProviders: [],
    keyValueStorage: new MemoryKeyValueStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    reminderScheduler: new FakeScheduler(),
    tokenStorage: new MemoryTokenStorage(),
  };
}

/** Any `userId` other than the member's gets a new account. */
export async function createSignedInPhone({ fakeApi = new FakeApi(), userId = MEMBER_ID } = {}) {
  const phone = createPhone(fakeApi);
  await createSession(phone).signIn({ provider: "google", identityToken: userId });
  return phone;
}

export function setAirplaneMode(phone, isEnabled) {
  phone.fakeApi.setFault(isEnabled ? { type: "offline" } : null);
  act(() => phone.networkMonitor.setOnline(!isEnabled));
}
