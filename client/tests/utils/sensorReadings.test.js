import { computeLensBearing } from "../../utils/capture/lensBearing";
import { getSensorReadings } from "../../utils/capture/sensorReadings";
import { formatHeading } from "../../utils/capture/stampText";
import { findSiteProject, getSiteStatus } from "../../utils/projects/projectSites";

const POSITION = { lat: 45.52306, lng: -122.67648, accuracyM: 4, altitudeM: 52, timestampMs: 0 };

const toVector = ([x, y, z]) => ({ x, y, z });
const createOrientation = (up, magneticField, fields) => ({
  up: toVector(up),
  magneticField: toVector(magneticField),
  declinationDeg: 0,
  isCalibrated: true,
  timestampMs: 0,
  ...fields,
});

/** A phone that faces east, with its lens `pitchDeg` below the horizon. */
function createEastOrientation(pitchDeg, fields) {
  const [sine, cosine] = [Math.sin, Math.cos].map((compute) => compute((pitchDeg * Math.PI) / 180));
  return createOrientation([0, cosine, sine], [-20, -45 * cosine, -45 * sine], fields);
}

test.each([
  [[0, 1, 0], [-20, -45, 0], "90° E"],
  [[1, 0, 0], [-45, 0, 20], "180° S"],
  [[-1, 0, 0], [45, 0, 20], "180° S"],
  [[0, -1, 0], [-20, 45, 0], "270° W"],
])("up %j and field %j give %s", (up, magneticField, expectedHeading) => {
  expect(formatHeading(computeLensBearing(createOrientation(up, magneticField)))).toBe(expectedHeading);
});

test.each([-79, -30, 45, 79])("a pitch of %i° does not change the bearing", (pitchDeg) => {
  expect(computeLensBearing(createEastOrientation(pitchDeg))).toBeCloseTo(90);
});

test("the front camera points the opposite way", () => {
  expect(computeLensBearing(createEastOrientation(0), "front")).toBeCloseTo(270);
});

test("the declination turns a magnetic bearing into a true one", () => {
  expect(computeLensBearing(createEastOrientation(0, { declinationDeg: 15 }))).toBeCloseTo(105);
});

test.each([
  ["a lens 9° from straight down", createEastOrientation(81)],
  ["a lens 9° from straight up", createEastOrientation(-81)],
  ["an uncalibrated compass", createEastOrientation(0, { isCalibrated: false })],
  ["an unknown declination", createEastOrientation(0, { declinationDeg: null })],
  ["a field distorted by steel", createOrientation([0, 1, 0], [-120, -45, 0])],
  ["a zero field", createOrientation([0, 1, 0], [0, 0, 0])],
  ["a vertical field", createOrientation([0, 1, 0], [0, -55, 0])],
  ["a swinging phone", createOrientation([1, 1, 0], [-20, -45, 0])],
])("%s gives no heading", (_name, orientation) => {
  expect(computeLensBearing(orientation)).toBeNull();
});

test("a compass that has stopped gives no heading", () => {
  expect(getSensorReadings({ orientation: createEastOrientation(0), nowMs: 2_001 }).headingDeg).toBeNull();
});

test.each([120_001, -120_001])("a fix with an age of %i ms is not used", (nowMs) => {
  expect(getSensorReadings({ position: POSITION, nowMs })).toMatchObject({
    lat: null,
    accuracyM: null,
    altitudeM: null,
  });
});

test("a mock location is recorded", () => {
  expect(getSensorReadings({ position: { ...POSITION, isMocked: true }, nowMs: 0 }).isLocationMocked).toBe(true);
});

test("of two sites that contain the position, the nearer center is chosen", () => {
  const [farSite, nearSite] = [45.525, 45.524].map((centerLat) => ({
    centerLat,
    centerLng: POSITION.lng,
    radiusM: 300,
  }));

  expect(findSiteProject([farSite, nearSite], POSITION)).toBe(nearSite);
});

test("an approximate position does not put the user outside a site", () => {
  const project = { centerLat: 45.53, centerLng: POSITION.lng, radiusM: 300 };

  expect(getSiteStatus(project, { ...POSITION, accuracyM: 2000 })).toBe("unknown");
});
