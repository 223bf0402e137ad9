import { getWorldSize, toPosition } from "./projection";
import { clampNumber } from "../../utils/planeGeometry";

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 22;
// Leaves room for half a pin, and for the controls at the top and the bottom.
const FIT_PADDING_X = 36;
const FIT_HEIGHT_FRACTION = 0.68;

function clampCamera({ x, y, zoom }) {
  "worklet";
  return { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1), zoom: clampNumber(zoom, MIN_ZOOM, MAX_ZOOM) };
}

/** Moves the map by a distance in pixels. */
export function panCamera({ x, y, zoom }, deltaX, deltaY) {
  "worklet";
  return clampCamera({ x: x - deltaX / getWorldSize(zoom), y: y - deltaY / getWorldSize(zoom), zoom });
}

/** The ground at `offsetX`, `offsetY` pixels from the center of the view stays where it is. */
export function zoomCamera(camera, zoomDelta, offsetX = 0, offsetY = 0) {
  "worklet";
  const zoomedCamera = clampCamera({ ...camera, zoom: camera.zoom + zoomDelta });
  const growth = 2 ** (zoomedCamera.zoom - camera.zoom) - 1;
  return panCamera(zoomedCamera, -offsetX * growth, -offsetY * growth);
}

/** The center moves in step with the visible width, so that the destination stays in view during a long zoom. */
export function interpolateCamera(from, to, progress) {
  "worklet";
  const zoomDelta = to.zoom - from.zoom;
  const weight = Math.abs(zoomDelta) < 0.001 ? progress : (1 - 2 ** (-zoomDelta * progress)) / (1 - 2 ** -zoomDelta);
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
    zoom: to.zoom - zoomDelta * (1 - progress),
  };
}

export function fitCamera({ south, north, west, east }, size, maxZoom = MAX_ZOOM) {
  const topLeft = toPosition({ lat: north, lng: west });
  const bottomRight = toPosition({ lat: south, lng: east });
  const worldSize = Math.min(
    (size.width - 2 * FIT_PADDING_X) / (bottomRight.x - topLeft.x),
    (size.height * FIT_HEIGHT_FRACTION) / (bottomRight.y - topLeft.y),
  );
  return clampCamera({
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    zoom: Math.min(maxZoom, Math.log2(worldSize / getWorldSize(0))),
  });
}
