export const createFakeWebPages = (deviceStore) => ({
  async openPage(openedPageUrl) {
    deviceStore.setState({ openedPageUrl });
    // Jest has no window to open.
    globalThis.open?.(openedPageUrl);
  },
});
