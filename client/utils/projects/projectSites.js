import { getDistance } from "geolib";

import { MAX_SITE_CENTER_ERROR_M } from "../../config/constants";

export const canBeSiteCenter = ({ accuracyM }) => accuracyM !== null && accuracyM <= MAX_SITE_CENTER_ERROR_M;

/** Returns null when the project has no center or `position` has no coordinates. */
function getSiteDistanceM(project, position) {
  if (project.centerLat == null || position?.lat == null) return null;
  return getDistance({ lat: project.centerLat, lng: project.centerLng }, { lat: position.lat, lng: position.lng });
}

/** @returns {"inside" | "outside" | "unknown"} */
export function getSiteStatus(project, position) {
  const distanceM = getSiteDistanceM(project, position);
  if (distanceM === null) return "unknown";
  if (distanceM <= project.radiusM) return "inside";
  // A coarse position, such as an approximate location, cannot show that the user is elsewhere.
  return distanceM - (position.accuracyM ?? 0) > project.radiusM ? "outside" : "unknown";
}

export const isOnSite = (project, position) => getSiteStatus(project, position) === "inside";

/** Among the projects whose site contains `position`, the one with the nearest center. */
export function findSiteProject(projects, position) {
  return projects
    .filter((project) => isOnSite(project, position))
    .sort((a, b) => getSiteDistanceM(a, position) - getSiteDistanceM(b, position))[0];
}
