export const createFakeLocalization = (deviceStore) => ({
  getLocale: () => ({
    locale: deviceStore.getState().locale,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
});
