import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../network';

export const expoNetwork: Network = {
  subscribe(listener) {
    // `isInternetReachable` is not consulted: the server may be on a network without internet access.
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
