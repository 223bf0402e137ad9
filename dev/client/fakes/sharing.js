/** Appends what the app shares to the device store's `sharedItems`. */
export function createFakeSharing(deviceStore) {
  const shareItem = async (item) => deviceStore.setState((state) => ({ sharedItems: [...state.sharedItems, item] }));
  return {
    shareFile: (uri, { mimeType }) => shareItem({ uri, mimeType }),
    shareLink: (url, title) => shareItem({ url, title }),
  };
}
