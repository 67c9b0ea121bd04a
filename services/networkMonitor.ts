import NetInfo from "@react-native-community/netinfo";

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

// NetInfo's reachability probe calls a Google server. The app's own requests already show whether the API answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
