import { computeLensBearing } from "./lensBearing";
import { MAX_POSITION_AGE_MS } from "../../config/constants";

const MAX_ORIENTATION_AGE_MS = 2_000;

// A reading from the future was made before the clock was set back, so its age is unknown.
const isFresh = (reading, nowMs, maxAgeMs) => Boolean(reading) && Math.abs(nowMs - reading.timestampMs) <= maxAgeMs;

export const isFreshPosition = (position, nowMs) => isFresh(position, nowMs, MAX_POSITION_AGE_MS);

/** The sensor fields of a photo taken at `nowMs` with the camera on the `facing` side. A doubtful reading is null. */
export function getSensorReadings({ position, orientation, facing, nowMs }) {
  const freshPosition = isFreshPosition(position, nowMs) ? position : null;
  return {
    lat: freshPosition?.lat ?? null,
    lng: freshPosition?.lng ?? null,
    accuracyM: freshPosition?.accuracyM ?? null,
    altitudeM: freshPosition?.altitudeM ?? null,
    isLocationMocked: freshPosition?.isMocked ?? false,
    headingDeg: isFresh(orientation, nowMs, MAX_ORIENTATION_AGE_MS) ? computeLensBearing(orientation, facing) : null,
  };
}
