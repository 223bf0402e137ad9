import * as Location from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

import { compass } from "../../adapters/compass";
import { location } from "../../adapters/location";
import { computeLensBearing } from "../../utils/capture/lensBearing";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock("expo-sensors", () => {
  const createSensor = () => ({ setUpdateInterval: jest.fn(), addListener: jest.fn() });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const DAY_MS = 86_400_000;
// In Manhattan the geoid is 33 m below the ellipsoid.
const COORDS = { latitude: 40.7, longitude: -74, accuracy: 4, altitude: 100, altitudeAccuracy: 3 };

const subscription = { remove: jest.fn() };
const emitEvent = (subscribe, event) => subscribe.mock.lastCall.at(-1)(event);

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  [Location.watchHeadingAsync, Location.watchPositionAsync].forEach((watch) => watch.mockResolvedValue(subscription));
  [Accelerometer, Magnetometer].forEach((sensor) => sensor.addListener.mockReturnValue(subscription));
});

describe("location", () => {
  let listener;

  function reportFix(coords, fields) {
    emitEvent(Location.watchPositionAsync, { coords: { ...COORDS, ...coords }, timestamp: Date.now(), ...fields });
    return listener.mock.lastCall?.[0];
  }

  beforeEach(() => {
    listener = jest.fn();
    location.watchPosition(listener);
  });

  test("the elevation is above sea level", () => {
    expect(Math.round(reportFix().altitudeM)).toBe(Platform.select({ android: 133, ios: 100 }));
  });

  test.each([0, -1, null, 80])("an altitudeAccuracy of %s gives no elevation", (altitudeAccuracy) => {
    expect(reportFix({ altitudeAccuracy }).altitudeM).toBeNull();
  });

  test("a fix with a negative accuracy is ignored", () => {
    expect(reportFix({ accuracy: -1 })).toBeUndefined();
  });

  test("a mocked fix is marked", () => {
    expect(reportFix({}, { mocked: true }).isMocked).toBe(true);
  });

  test("a cached fix keeps its age, however often it is delivered", () => {
    const timestamp = Date.now() - 600_000;
    reportFix({}, { timestamp });
    jest.advanceTimersByTime(1000);

    expect(reportFix({}, { timestamp }).timestampMs).toBe(timestamp);
  });

  test("live fixes in satellite time are fresh on a clock that is two days ahead", () => {
    reportFix({}, { timestamp: Date.now() - 2 * DAY_MS });
    jest.advanceTimersByTime(1000);

    expect(reportFix({}, { timestamp: Date.now() - 2 * DAY_MS }).timestampMs).toBe(Date.now());
  });

  test("the last known fix is reported while the watch has none", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: COORDS, timestamp: Date.now() - 20_000 });

    location.watchPosition(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toMatchObject([[{ lat: COORDS.latitude, timestampMs: Date.now() - 20_000 }]]);
  });

  test("the last known fix does not replace a fix of the watch", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: COORDS, timestamp: Date.now() - 20_000 });
    location.watchPosition(listener);

    reportFix({ latitude: 41 });
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toMatchObject([[{ lat: 41 }]]);
  });

  test("stopping before the watch has started still removes it", async () => {
    await location.watchPosition(listener)();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test("a watch that the system refuses does not reject", async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

    await expect(location.watchPosition(listener)()).resolves.toBeUndefined();
  });

  test.each([
    [true, "denied"],
    [false, "blocked"],
  ])("a denial with canAskAgain=%s is %s", async (canAskAgain, expectedStatus) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain });

    expect(await location.getPermission()).toBe(expectedStatus);
  });
});

describe("compass", () => {
  /** The bearing of an upright phone that faces magnetic east. */
  function readBearing(heading) {
    const listener = jest.fn();
    compass.watchOrientation(listener);
    if (heading) emitEvent(Location.watchHeadingAsync, heading);
    emitEvent(Accelerometer.addListener, { x: 0, y: Platform.select({ android: 1, ios: -1 }), z: 0 });
    emitEvent(Magnetometer.addListener, { x: -20, y: -45, z: 0 });
    return computeLensBearing(listener.mock.lastCall[0]);
  }

  test.each([
    [{ trueHeading: 215, magHeading: 200 }, 105],
    [{ trueHeading: 5, magHeading: 350 }, 105],
    [{ trueHeading: -8, magHeading: 5 }, 77],
  ])("the system heading %j supplies only the declination", (heading, expectedBearingDeg) => {
    expect(readBearing({ ...heading, accuracy: 3 })).toBeCloseTo(expectedBearingDeg);
  });

  test.each([
    ["no system heading", null],
    ["an unknown true heading", { trueHeading: -1, magHeading: 200, accuracy: 3 }],
    ["a low calibration level", { trueHeading: 215, magHeading: 200, accuracy: 1 }],
  ])("%s gives no bearing", (_name, heading) => {
    expect(readBearing(heading)).toBeNull();
  });

  test("stopping releases all three sensors", async () => {
    await compass.watchOrientation(jest.fn())();

    expect(subscription.remove).toHaveBeenCalledTimes(3);
  });
});
