import { afterEach, beforeEach, jest } from "@jest/globals";
import { NOW } from "./clock";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));
// The mock module itself is extended, because expo-router's testing library installs it again.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

jest.mock("expo-audio", () => {
  const player = { replace: jest.fn(), play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  return {
    setAudioModeAsync: jest.fn(),
    useAudioPlayer: () => player,
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, didJustFinish: false }),
  };
});

// FlashList renders nothing until native layout has measured it.
jest.mock("@shopify/flash-list", () => ({ FlashList: jest.requireActual("react-native").FlatList }));

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ["nextTick", "queueMicrotask"] });
});

afterEach(() => {
  jest.clearAllTimers();
});
