import * as Network from "expo-network";

// After Android has frozen the app, the library can report a disconnection late and never report the reconnection.
const OFFLINE_POLL_INTERVAL_MS = 3_000;

export const network = {
  /** The value of axios's `adapter` option. Only XMLHttpRequest can upload a file from its URI. */
  httpTransport: "xhr",

  /** Calls `listener(isConnected)` with the current state and on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    let wasConnected = null;

    function handleState(state) {
      const isConnected = state.isConnected !== false;
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      listener(isConnected);
    }

    const readState = () => Network.getNetworkStateAsync().then(handleState);
    const subscription = Network.addNetworkStateListener(handleState);
    const pollTimer = setInterval(() => !wasConnected && readState(), OFFLINE_POLL_INTERVAL_MS);
    readState();

    return () => {
      subscription.remove();
      clearInterval(pollTimer);
    };
  },
};
