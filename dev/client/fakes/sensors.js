import { createFakePermission } from "./permissions";

const FIX_INTERVAL_MS = 1000;
const ORIENTATION_INTERVAL_MS = 200;

function startInterval(reportReading, intervalMs) {
  const timer = setInterval(reportReading, intervalMs);
  reportReading();
  return () => clearInterval(timer);
}

/** The sensor values of an upright phone whose back camera points at `headingDeg`. */
function createOrientation(headingDeg) {
  const headingRad = (headingDeg * Math.PI) / 180;
  return {
    up: { x: 0, y: 1, z: 0 },
    magneticField: { x: -20 * Math.sin(headingRad), y: -45, z: -20 * Math.cos(headingRad) },
    declinationDeg: 0,
    isCalibrated: headingDeg !== null,
    timestampMs: Date.now(),
  };
}

export const createFakeLocation = (deviceStore) => ({
  ...createFakePermission(deviceStore, "locationPermission"),
  isServiceEnabled: async () => deviceStore.getState().isLocationServiceEnabled,
  requestService: async () => deviceStore.setState({ isLocationServiceEnabled: true }),
  watchPosition: (listener) =>
    startInterval(() => {
      const { position } = deviceStore.getState();
      if (position) listener({ isMocked: false, ...position, timestampMs: Date.now() });
    }, FIX_INTERVAL_MS),
});

export const createFakeCompass = (deviceStore) => ({
  watchOrientation: (listener) =>
    startInterval(() => listener(createOrientation(deviceStore.getState().headingDeg)), ORIENTATION_INTERVAL_MS),
});
