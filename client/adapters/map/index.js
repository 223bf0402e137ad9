import { SkiaMapView } from "./SkiaMapView";

/** @typedef {{ south: number, north: number, west: number, east: number }} Bounds */

/**
 * One or more items at a position. Callbacks receive the same object, so it can have other fields.
 * @typedef {object} MapPoint
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {number} count
 * @property {number} priority A cluster shows its point with the highest priority.
 * @property {?number} headingDeg Drawn as a cone when the pin stands for one item.
 * @property {Bounds} bounds
 * @property {boolean} isArea Whether the items are spread over `bounds`, so that a press zooms in.
 */

/**
 * The MapView interface. A MapView fills its parent, and clusters `points` into pins.
 * @typedef {object} MapViewProps
 * @property {MapPoint[]} points Those in and around the visible area, at least.
 * @property {MapPoint[]} overviewPoints Those of the whole map, which decide what it first shows.
 * @property {?{ lat: number, lng: number, radiusM: number }} site
 * @property {(pin: { point: MapPoint, count: number, isCluster: boolean, onPress: () => void }) => React.ReactNode} renderPin
 * @property {number} bottomInset The height that the caller covers at the bottom of the map.
 * @property {(point: MapPoint) => void} onPointPress For a pin that zooming cannot separate.
 * @property {() => void} onBackgroundPress
 * @property {(bounds: Bounds) => void} onBoundsChange Receives the visible area after the map has moved.
 */

/** @type {{ MapView: React.ComponentType<MapViewProps> }} */
export const map = { MapView: SkiaMapView };
