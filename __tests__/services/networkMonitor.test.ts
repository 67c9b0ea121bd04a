import { expect, it, jest } from "@jest/globals";
import NetInfo from "@react-native-community/netinfo";
import { deviceNetworkMonitor } from "../../services/networkMonitor";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it.each([
  [true, true],
  [false, false],
  [null, true],
])("maps isConnected %s to isOnline %s", (isConnected, expectedIsOnline) => {
  NetInfo.addEventListener.mockImplementation((netInfoListener) => netInfoListener({ isConnected }));
  const listener = jest.fn();

  deviceNetworkMonitor.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
