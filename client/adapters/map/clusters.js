import Supercluster from "supercluster";

import { MAX_ZOOM } from "./camera";
import { getWorldSize, toPosition } from "./projection";

const CLUSTER_RADIUS = 52;

function mergeProperties(cluster, { point, count }) {
  cluster.count += count;
  if (point.priority > cluster.point.priority) cluster.point = point;
}

/** @param {import(".").MapPoint[]} points */
export function createClusterIndex(points) {
  const features = points.map((point) => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: [point.lng, point.lat] },
    properties: { point, count: point.count },
  }));
  // At MAX_ZOOM every point has its own pin.
  const options = { maxZoom: MAX_ZOOM - 1, radius: CLUSTER_RADIUS, extent: getWorldSize(0), reduce: mergeProperties };
  return new Supercluster(options).load(features);
}

/** The number of pins depends on the size of the view, not on the number of points. */
export function listPins(clusterIndex, { south, north, west, east }, zoom) {
  return clusterIndex.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => ({
    point: properties.point,
    count: properties.count,
    clusterId: properties.cluster_id ?? null,
    position: toPosition({ lng: geometry.coordinates[0], lat: geometry.coordinates[1] }),
  }));
}

export function listCones(pins) {
  return pins
    .filter(({ count, point }) => count === 1 && point.headingDeg !== null)
    .map(({ position, point }) => ({ position, headingDeg: point.headingDeg }));
}
