import { getBoundsOfDistance, getDistance } from "geolib";

import { fitCamera } from "./camera";

// The view of a single point is about 80 m wide.
const MAX_FRAMING_ZOOM = 19;

function getSiteCorners({ lat, lng, radiusM }) {
  return getBoundsOfDistance({ lat, lng }, radiusM).map((corner) => ({ lat: corner.latitude, lng: corner.longitude }));
}

function getBounds(coordinates) {
  const bounds = { south: 90, north: -90, west: 180, east: -180 };
  for (const { lat, lng } of coordinates) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

/** Shows every point and the site, or the world when there are neither. */
export function getOverviewCamera({ points, site }, size) {
  const coordinates = site ? [...points, ...getSiteCorners(site)] : points;
  return coordinates.length > 0
    ? fitCamera(getBounds(coordinates), size, MAX_FRAMING_ZOOM)
    : { x: 0.5, y: 0.5, zoom: 1 };
}

/** Shows the site when it has a point, so that one distant point does not shrink it to a dot. */
export function getInitialCamera({ points, site }, size) {
  const hasPointOnSite = site && points.some((point) => getDistance(site, point) <= site.radiusM);
  return getOverviewCamera({ points: hasPointOnSite ? [] : points, site }, size);
}

/** Shows the points of a cluster or an area, at a zoom where they no longer share one pin. */
export function getExpansionCamera(clusterIndex, { clusterId, point }, size) {
  if (clusterId === null) return fitCamera(point.bounds, size);
  const points = clusterIndex.getLeaves(clusterId, Infinity).map(({ properties }) => properties.point);
  const camera = fitCamera(getBounds(points), size);
  return { ...camera, zoom: Math.max(camera.zoom, clusterIndex.getClusterExpansionZoom(clusterId)) };
}
