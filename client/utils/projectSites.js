import { getDistance } from "geolib";

/** Returns null when the project has no center or `position` has no coordinates. */
function getSiteDistanceM(project, position) {
  if (project.centerLat == null || position?.lat == null) return null;
  return getDistance({ lat: project.centerLat, lng: project.centerLng }, { lat: position.lat, lng: position.lng });
}

/** @returns {"inside" | "outside" | "unknown"} */
export function getSiteStatus(project, position) {
  const distanceM = getSiteDistanceM(project, position);
  if (distanceM === null) return "unknown";
  return distanceM <= project.radiusM ? "inside" : "outside";
}

/** Among the projects whose site contains `position`, the one with the nearest center. */
export function findSiteProject(projects, position) {
  return projects
    .filter((project) => getSiteStatus(project, position) === "inside")
    .sort((a, b) => getSiteDistanceM(a, position) - getSiteDistanceM(b, position))[0];
}
