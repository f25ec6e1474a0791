import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../types';

/** Ignores `isInternetReachable`, because the server may be on a private network. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoNetwork: NetworkMonitor = {
  checkConnection: () => getNetworkStateAsync().then(isConnected),

  watchConnection(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
