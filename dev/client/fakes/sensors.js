import { createFakePermission } from "./permissions";

const FIX_INTERVAL_MS = 1000;

export function createFakeLocation(deviceStore) {
  return {
    ...createFakePermission(deviceStore, "locationPermission"),

    watchPosition(listener) {
      function reportPosition() {
        const { position } = deviceStore.getState();
        if (position) listener({ ...position, timestampMs: Date.now() });
      }
      const timer = setInterval(reportPosition, FIX_INTERVAL_MS);
      reportPosition();
      return () => clearInterval(timer);
    },
  };
}

export function createFakeCompass(deviceStore) {
  return {
    watchHeading: (listener) => deviceStore.subscribe((state) => state.headingDeg, listener, { fireImmediately: true }),
  };
}
