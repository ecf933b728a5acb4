import NetInfo from "@react-native-community/netinfo";

export const connectivity = {
  /** Calls `listener(isOnline)` now and on each change. Returns the function that unsubscribes. */
  subscribe(listener) {
    // The default probe contacts a third party. A failed API request already reports an outage.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
