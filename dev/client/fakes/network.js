import { AxiosError, getAdapter } from "axios";

/** Sends requests through the axios adapter `transportName`, and fails them while the device store is offline. */
export function createFakeNetwork(deviceStore, transportName) {
  const sendRequest = getAdapter(transportName);

  function throwIfOffline(config) {
    if (!deviceStore.getState().isOnline) throw new AxiosError("simulated offline", AxiosError.ERR_NETWORK, config);
  }

  return {
    async httpTransport(config) {
      throwIfOffline(config);
      const response = await sendRequest(config);
      throwIfOffline(config);
      return response;
    },
    subscribe: (listener) => deviceStore.subscribe((state) => state.isOnline, listener, { fireImmediately: true }),
  };
}
