export const createFakeAppState = (deviceStore) => ({
  subscribe: (listener) => deviceStore.subscribe((state) => state.isForeground, listener, { fireImmediately: true }),
});

export const createFakeBackButton = (deviceStore) => ({
  subscribe(listener) {
    const updateListeners = (update) =>
      deviceStore.setState((state) => ({ backButtonListeners: update(state.backButtonListeners) }));
    updateListeners((listeners) => [...listeners, listener]);
    return () => updateListeners((listeners) => listeners.filter((item) => item !== listener));
  },
});

export const createFakeClipboard = (deviceStore) => ({
  copyText: async (clipboardText) => deviceStore.setState({ clipboardText }),
});

export const createFakeSystemSettings = (deviceStore) => ({
  openAppSettings: () => deviceStore.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
});
