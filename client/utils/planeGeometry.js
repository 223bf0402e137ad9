// A point is [x, y] and a rect is { x, y, width, height }. Gestures call these functions on the UI runtime.
// The worklet transform does not hoist, so a worklet must be declared above the worklets that call it.

export function clampNumber(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function getDistance([x1, y1], [x2, y2]) {
  "worklet";
  return Math.hypot(x2 - x1, y2 - y1);
}

export function getMidpoint([x1, y1], [x2, y2]) {
  "worklet";
  return [(x1 + x2) / 2, (y1 + y2) / 2];
}

export function getDistanceToSegment([x, y], [x1, y1], [x2, y2]) {
  "worklet";
  const [dx, dy] = [x2 - x1, y2 - y1];
  const fraction = clampNumber(((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return getDistance([x, y], [x1 + fraction * dx, y1 + fraction * dy]);
}

export function getBounds(points) {
  "worklet";
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getCenter({ x, y, width, height }) {
  "worklet";
  return [x + width / 2, y + height / 2];
}

export function inflateRect({ x, y, width, height }, margin) {
  "worklet";
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function clampPoint([x, y], rect) {
  "worklet";
  return [clampNumber(x, rect.x, rect.x + rect.width), clampNumber(y, rect.y, rect.y + rect.height)];
}

export function containsPoint(rect, [x, y]) {
  "worklet";
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** The rect of `size` inside `container` whose center is nearest to `center`. */
export function centerRectWithin({ width, height }, center, container) {
  "worklet";
  return {
    x: clampNumber(center[0] - width / 2, container.x, container.x + container.width - width),
    y: clampNumber(center[1] - height / 2, container.y, container.y + container.height - height),
    width,
    height,
  };
}
