import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../network';

/** `isInternetReachable` is not consulted: the server may be on a network without internet access. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoNetwork: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
