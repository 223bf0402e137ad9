import { MAX_POSITION_AGE_MS } from "../config/constants";

/** The sensor fields of a photo taken at `nowMs`. A missing or stale reading is null. */
export function getSensorReadings({ position, headingDeg, nowMs }) {
  const freshPosition = position && nowMs - position.timestampMs <= MAX_POSITION_AGE_MS ? position : null;
  return {
    lat: freshPosition?.lat ?? null,
    lng: freshPosition?.lng ?? null,
    accuracyM: freshPosition?.accuracyM ?? null,
    altitudeM: freshPosition?.altitudeM ?? null,
    headingDeg,
  };
}
