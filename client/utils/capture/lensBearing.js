// Vectors are in device axes: x to the right, y toward the top edge, z out of the screen.

const LENS_Z_BY_FACING = { back: -1, front: 1 };
// A lens within 10° of vertical has no meaningful bearing, and a field within 5° of it has no usable north.
const MIN_LENS_HORIZONTAL_RATIO = Math.sin((10 * Math.PI) / 180);
const MIN_FIELD_HORIZONTAL_RATIO = Math.sin((5 * Math.PI) / 180);
// The Earth's field is between 22 and 67 µT. Outside this range, steel or a magnet dominates it.
const FIELD_RANGE_UT = { min: 18, max: 75 };
// Outside this range the phone is being swung, so its acceleration does not point up.
const ACCELERATION_RANGE_G = { min: 0.8, max: 1.2 };

const getLength = ({ x, y, z }) => Math.hypot(x, y, z);
const isInRange = (value, { min, max }) => value >= min && value <= max;
const getCrossProduct = (a, b) => ({ x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x });

function normalizeVector(vector) {
  const length = getLength(vector);
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}

/**
 * The true bearing in which the camera on the `facing` side points, or null when it cannot be trusted.
 * @param {import("../../adapters/compass").Orientation} orientation
 */
export function computeLensBearing({ up, magneticField, declinationDeg, isCalibrated }, facing = "back") {
  if (!isCalibrated || declinationDeg === null) return null;
  if (!isInRange(getLength(up), ACCELERATION_RANGE_G) || !isInRange(getLength(magneticField), FIELD_RANGE_UT)) {
    return null;
  }

  const unitUp = normalizeVector(up);
  const east = getCrossProduct(normalizeVector(magneticField), unitUp);
  const north = getCrossProduct(unitUp, east);
  if (Math.hypot(unitUp.x, unitUp.y) <= MIN_LENS_HORIZONTAL_RATIO) return null;
  if (getLength(east) <= MIN_FIELD_HORIZONTAL_RATIO) return null;

  const lensZ = LENS_Z_BY_FACING[facing];
  const magneticBearingDeg = (Math.atan2(east.z * lensZ, north.z * lensZ) * 180) / Math.PI;
  return (magneticBearingDeg + declinationDeg + 720) % 360;
}
