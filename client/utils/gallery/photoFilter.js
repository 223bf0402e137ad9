import { hasTag } from "../photos/tags";

/**
 * The query parameters that select photos. A field that selects nothing is absent, so equal filters have equal keys.
 * @typedef {object} PhotoFilter
 * @property {string} [startDate]
 * @property {string} [endDate] Inclusive.
 * @property {string[]} [uploaderIds] A photo has any one of these.
 * @property {string[]} [tags] A photo has all of these.
 * @property {boolean} [hasLocation]
 * @property {number} [south] With north, west and east. The north and east edges are exclusive.
 */

export const EMPTY_FILTER = {};

export const isFilterEmpty = (filter) => Object.keys(filter).length === 0;

/** A field of `changes` that is undefined or an empty list is removed. */
export function updateFilter(filter, changes) {
  const entries = Object.entries({ ...filter, ...changes });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined && value.length !== 0));
}

function isInBounds({ lat, lng }, { south, north, west, east }) {
  return lat != null && lat >= south && lat < north && lng >= west && lng < east;
}

/** The server's filter, for photos that are only on this phone. */
export function matchesFilter(photo, filter) {
  const { startDate, endDate, uploaderIds, tags = [], hasLocation } = filter;
  return (
    (!startDate || photo.localDate >= startDate) &&
    (!endDate || photo.localDate <= endDate) &&
    (!uploaderIds || uploaderIds.includes(photo.uploaderId)) &&
    tags.every((tag) => hasTag(photo.tags, tag)) &&
    (hasLocation === undefined || hasLocation === (photo.lat !== null)) &&
    (filter.south === undefined || isInBounds(photo, filter))
  );
}
