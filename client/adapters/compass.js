import * as Location from "expo-location";

const MIN_CALIBRATION_LEVEL = 2;

export const compass = {
  /** Calls `listener(headingDeg)` with a true heading, or with null when it is unreliable. Returns a stop function. */
  watchHeading(listener) {
    const subscription = Location.watchHeadingAsync(({ trueHeading, accuracy }) => {
      // trueHeading is -1 when the declination is unknown.
      listener(trueHeading >= 0 && accuracy >= MIN_CALIBRATION_LEVEL ? trueHeading : null);
    }).catch(() => null);
    return async () => (await subscription)?.remove();
  },
};
