// Web Mercator. A position is { x, y }, each from 0 to 1 across the world. A camera is the position at the center of
// the view, with a zoom. Worklets are not hoisted, so each function is defined before those that call it.
import { clampNumber } from "../../utils/planeGeometry";

const WORLD_SIZE_AT_ZOOM_0 = 256;
const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_LAT = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getWorldSize(zoom) {
  "worklet";
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function toPosition({ lat, lng }) {
  const latRadians = clampNumber(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

function toCoordinates({ x, y }) {
  "worklet";
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, lng: (x - 0.5) * 360 };
}

export function toViewPoint(position, camera, size) {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (position.x - camera.x) * worldSize + size.width / 2,
    y: (position.y - camera.y) * worldSize + size.height / 2,
  };
}

export function getMetersPerPixel({ y, zoom }) {
  "worklet";
  return (EQUATOR_LENGTH_M * Math.cos(toCoordinates({ x: 0, y }).lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

/** The area that a view of `size` shows, extended by `margin` pixels on each side. */
export function getViewBounds({ x, y, zoom }, size, margin = 0) {
  const halfWidth = (size.width / 2 + margin) / getWorldSize(zoom);
  const halfHeight = (size.height / 2 + margin) / getWorldSize(zoom);
  const { lat: north, lng: west } = toCoordinates({ x: x - halfWidth, y: y - halfHeight });
  const { lat: south, lng: east } = toCoordinates({ x: x + halfWidth, y: y + halfHeight });
  return { south, north, west, east };
}
