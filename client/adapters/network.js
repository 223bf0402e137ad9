import * as Network from "expo-network";

export const network = {
  /** The value of axios's `adapter` option. Only XMLHttpRequest can upload a file from its URI. */
  httpTransport: "xhr",

  /** Calls `listener(isConnected)` with the current state and on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    const handleState = (state) => listener(state.isConnected !== false);
    const subscription = Network.addNetworkStateListener(handleState);
    Network.getNetworkStateAsync().then(handleState);
    return () => subscription.remove();
  },
};
