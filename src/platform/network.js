import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,

  /** Calls listener(isOnline) on each change. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
