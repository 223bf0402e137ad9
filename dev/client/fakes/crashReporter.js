/** Appends what the app reports to the device store's `crashReports`. A change of `fatalErrorCount` is a crash. */
export const createFakeCrashReporter = (deviceStore) => ({
  startReporting() {},
  subscribeToFatalErrors: (listener) => deviceStore.subscribe((state) => state.fatalErrorCount, listener),
  reportError({ message }, details) {
    deviceStore.setState((state) => ({ crashReports: [...state.crashReports, { message, details }] }));
  },
});
