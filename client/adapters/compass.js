import * as Location from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

/**
 * @typedef {{ x: number, y: number, z: number }} Vector
 * @typedef {object} Orientation
 * @property {Vector} up Opposite to gravity, in g.
 * @property {Vector} magneticField In µT.
 * @property {?number} declinationDeg True bearing minus magnetic bearing.
 * @property {boolean} isCalibrated
 * @property {number} timestampMs
 */

const UPDATE_INTERVAL_MS = 100;
// On iOS, 3 is an error of at most 20° and 2 of up to 35°. Android's 2 is an ordinarily calibrated sensor.
const MIN_CALIBRATION_LEVEL = Platform.OS === "ios" ? 3 : 2;
// At rest, iOS reports gravity, and Android the force that opposes it.
const UP_SIGN = Platform.OS === "ios" ? -1 : 1;
// Android's valid true headings can be negative too.
const UNKNOWN_TRUE_HEADING = -1;

export const compass = {
  /** Calls `listener(orientation)` several times a second, or never without a compass. Returns a stop function. */
  watchOrientation(listener) {
    let up = null;
    let calibration = { declinationDeg: null, isCalibrated: false };

    // The system's heading is that of the phone's top edge, not of the lens. It supplies only these two values.
    const headingSubscription = Location.watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
      calibration = {
        declinationDeg: trueHeading === UNKNOWN_TRUE_HEADING ? null : trueHeading - magHeading,
        isCalibrated: accuracy >= MIN_CALIBRATION_LEVEL,
      };
    }).catch(() => null);

    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const sensorSubscriptions = [
      Accelerometer.addListener(({ x, y, z }) => (up = { x: x * UP_SIGN, y: y * UP_SIGN, z: z * UP_SIGN })),
      Magnetometer.addListener(({ x, y, z }) => {
        if (up) listener({ up, magneticField: { x, y, z }, ...calibration, timestampMs: Date.now() });
      }),
    ];

    return async () => {
      sensorSubscriptions.forEach((subscription) => subscription.remove());
      (await headingSubscription)?.remove();
    };
  },
};
