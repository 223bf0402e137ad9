// The server's smallest map cell, about 3 m. Photos in one such cell are at one spot.
export const SPOT_SIZE_DEG = 2 ** -15;

function createPoint({ row, column, sizeDeg, count, photo }) {
  const [south, west] = [row * sizeDeg, column * sizeDeg];
  const isSpot = sizeDeg === SPOT_SIZE_DEG;
  return {
    id: `${sizeDeg}/${row}/${column}`,
    // Pins at the centers of two spots never overlap at the closest zoom.
    lat: isSpot ? south + sizeDeg / 2 : photo.lat,
    lng: isSpot ? west + sizeDeg / 2 : photo.lng,
    bounds: { south, north: south + sizeDeg, west, east: west + sizeDeg },
    isArea: !isSpot && count > 1,
    count,
    priority: Date.parse(photo.capturedAt),
    headingDeg: photo.headingDeg,
    photo,
  };
}

/**
 * Combines the server's map with `localPhotos` that it does not include. A point's `photo` is its newest one.
 * @param {Pick<import("../../api/schema").PhotoMapResponse, "cells" | "cellSizeDeg">} photoMap
 */
export function buildMapPoints({ cells, cellSizeDeg }, localPhotos) {
  const serverPoints = cells.map(({ row, column, photoCount, photoId, versionId, ...photoFields }) => {
    const photo = { ...photoFields, id: photoId, currentVersionId: versionId };
    return createPoint({ row, column, sizeDeg: cellSizeDeg, count: photoCount, photo });
  });
  const localPoints = localPhotos
    .filter((photo) => photo.lat !== null)
    .map((photo) => {
      const [row, column] = [Math.floor(photo.lat / SPOT_SIZE_DEG), Math.floor(photo.lng / SPOT_SIZE_DEG)];
      return createPoint({ row, column, sizeDeg: SPOT_SIZE_DEG, count: 1, photo });
    });

  const pointsById = new Map();
  for (const point of [...serverPoints, ...localPoints].sort((a, b) => a.priority - b.priority)) {
    pointsById.set(point.id, { ...point, count: point.count + (pointsById.get(point.id)?.count ?? 0) });
  }
  return [...pointsById.values()];
}

function extendRange(start, end) {
  // A step is a whole number of spots, so no spot is cut in two.
  const step = Math.max(SPOT_SIZE_DEG, 2 ** Math.ceil(Math.log2((end - start) / 4)));
  return [Math.floor(start / step) * step, Math.ceil(end / step) * step];
}

/** Rounds `bounds` outward, so that nearby views make the same request. */
export function extendBounds(bounds) {
  const [south, north] = extendRange(bounds.south, bounds.north);
  const [west, east] = extendRange(bounds.west, bounds.east);
  return { south, north, west, east };
}
