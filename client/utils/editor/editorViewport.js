// A viewport is { scale, x, y }. It shows the image point [px, py] at [x + px * scale, y + py * scale] on the screen.
import { clampNumber, getDistance, getMidpoint } from "../planeGeometry";

const MAX_ZOOM = 8;

/** The viewport that centers all of `rect` in `containerSize`, with at least `margin` around it. */
export function fitViewport(rect, containerSize, margin) {
  const scale = Math.min(
    (containerSize.width - 2 * margin) / rect.width,
    (containerSize.height - 2 * margin) / rect.height,
  );
  return {
    scale,
    x: (containerSize.width - rect.width * scale) / 2 - rect.x * scale,
    y: (containerSize.height - rect.height * scale) / 2 - rect.y * scale,
  };
}

export function toImagePoint({ scale, x, y }, screenPoint) {
  "worklet";
  return [(screenPoint[0] - x) / scale, (screenPoint[1] - y) / scale];
}

/** The `transform` prop of a Skia Group. */
export function toGroupTransform({ scale, x, y }) {
  "worklet";
  return [{ translateX: x }, { translateY: y }, { scale }];
}

function constrainOffset(offset, contentLength, containerLength) {
  "worklet";
  const freeLength = containerLength - contentLength;
  return freeLength >= 0 ? freeLength / 2 : clampNumber(offset, freeLength, 0);
}

/** Zooms and pans so that the image follows two fingers from `startPoints` to `points`, as far as its edges allow. */
export function pinchViewport({ viewport, startPoints, points, imageSize, containerSize }) {
  "worklet";
  const minScale = Math.min(containerSize.width / imageSize.width, containerSize.height / imageSize.height);
  const zoomFactor = getDistance(points[0], points[1]) / Math.max(1, getDistance(startPoints[0], startPoints[1]));
  const scale = clampNumber(viewport.scale * zoomFactor, minScale, minScale * MAX_ZOOM);
  const anchor = toImagePoint(viewport, getMidpoint(startPoints[0], startPoints[1]));
  const focus = getMidpoint(points[0], points[1]);
  return {
    scale,
    x: constrainOffset(focus[0] - anchor[0] * scale, imageSize.width * scale, containerSize.width),
    y: constrainOffset(focus[1] - anchor[1] * scale, imageSize.height * scale, containerSize.height),
  };
}
