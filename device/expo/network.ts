import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";

import type { Network } from "../network";

// `isInternetReachable` is ignored: it is false on a company network that
// reaches the server but blocks Android's connectivity check.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    let wasOnline: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android emits an event for every change in signal strength.
      if (isConnected(state) !== wasOnline) {
        wasOnline = isConnected(state);
        listener(wasOnline);
      }
    });
    return () => subscription.remove();
  },
};
