import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { shallow } from 'zustand/shallow';

/** The device's connectivity. */
export const network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,

  /** Calls listener(isOnline) on each change. Returns the function that unsubscribes. */
  subscribe(listener) {
    let previousState = null;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state on each change of a network capability, such as the signal strength.
      if (shallow(state, previousState)) return;
      previousState = state;
      listener(state.isConnected !== false);
    });
    return () => subscription.remove();
  },
};
