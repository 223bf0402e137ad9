import { getLocalDate, getLocalTime, getUtcOffset } from "../dates";

export const STAMP_SEPARATOR = " · ";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
// Rounds up, so that the stamp never claims more accuracy than the phone reported.
export const formatAccuracy = (accuracyM) => `±${Math.ceil(accuracyM)} m`;
export const formatElevation = (altitudeM) => `${Math.round(altitudeM)} m`;

export function formatHeading(headingDeg) {
  const degrees = Math.round(headingDeg) % 360;
  return `${degrees}° ${COMPASS_POINTS[Math.round(degrees / 45) % COMPASS_POINTS.length]}`;
}

function formatPosition({ lat, lng, accuracyM }) {
  if (lat == null) return "Location unavailable";
  const coordinates = formatCoordinates({ lat, lng });
  return accuracyM == null ? coordinates : `${coordinates} (${formatAccuracy(accuracyM)})`;
}

/** A missing heading, elevation or project name is omitted. */
export function listStampFields({ capturedAt, lat, lng, accuracyM, headingDeg, altitudeM, projectName }) {
  return [
    `${getLocalDate(capturedAt)} ${getLocalTime(capturedAt)} ${getUtcOffset(capturedAt)}`,
    formatPosition({ lat, lng, accuracyM }),
    headingDeg != null && formatHeading(headingDeg),
    altitudeM != null && formatElevation(altitudeM),
    projectName,
  ].filter(Boolean);
}

export const formatStampText = (photo) => listStampFields(photo).join(STAMP_SEPARATOR);
