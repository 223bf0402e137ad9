/** The permission functions of an adapter, on the device store's `stateKey`. */
export function createFakePermission(deviceStore, stateKey) {
  const getPermission = async () => deviceStore.getState()[stateKey];
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === "undetermined") deviceStore.setState({ [stateKey]: "granted" });
      return getPermission();
    },
  };
}
