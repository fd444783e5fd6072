import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { Network } from "./network";

/** An unknown state counts as online: a request that then fails is retried. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetwork: Network = {
  isOnline: async () => hasConnection(await getNetworkStateAsync()),
  addListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
