import * as Location from "expo-location";

import { toPermissionStatus } from "./permissionStatus";

/** @typedef {{ lat: number, lng: number, accuracyM: ?number, altitudeM: ?number, timestampMs: number }} Position */

const WATCH_OPTIONS = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

/** @returns {Position} */
function toPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    // Android reports altitude 0 when altitudeAccuracy is 0.
    altitudeM: coords.altitudeAccuracy > 0 ? coords.altitude : null,
    timestampMs: timestamp,
  };
}

export const location = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),

  /** Calls `listener(position)` on each fix, or never when location services are off. Returns a stop function. */
  watchPosition(listener) {
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (fix) => listener(toPosition(fix))).catch(
      () => null,
    );
    return async () => (await subscription)?.remove();
  },
};
