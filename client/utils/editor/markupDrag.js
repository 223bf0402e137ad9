// What one finger does in the Markup Editor. Points are in pixels of the version.
import { findShapeAt, getDistanceToShape, getHandlePoints, getShapeBounds, moveShape } from "./markupShapes";
import { clampPoint, containsPoint, getDistance } from "../planeGeometry";

export const TOUCH_RADIUS_DP = 24;
const PEN_POINT_SPACING_DP = 3;

/**
 * @typedef {object} DragContext
 * @property {object[]} shapes The shapes that can be touched.
 * @property {?object} selectedShape
 * @property {{ type: string, color: string, size: number }} shapeTemplate The properties of a new shape.
 * @property {object} imageRect
 * @property {number} scale Screen dp per image pixel.
 */

function isOnSelection(point, shape, imageRect, tolerance) {
  "worklet";
  const isClosed = shape.type === "rectangle" || shape.type === "ellipse";
  if (isClosed && containsPoint(getShapeBounds(shape, imageRect), point)) return true;
  return getDistanceToShape(point, shape, imageRect) <= tolerance;
}

/**
 * Decides whether a drag from `origin` reshapes, moves or draws. Returns null when it does nothing.
 * @param {DragContext} context
 */
export function startDrag(origin, { shapes, selectedShape, shapeTemplate, imageRect, scale }) {
  "worklet";
  const tolerance = TOUCH_RADIUS_DP / scale;
  const createDrag = (mode, shape, pointIndex) => ({ mode, origin, initialShape: shape, shape, pointIndex });

  if (selectedShape) {
    const distances = getHandlePoints(selectedShape).map((point) => getDistance(point, origin));
    const minDistance = Math.min(...distances);
    if (minDistance <= tolerance) return createDrag("reshape", selectedShape, distances.indexOf(minDistance));
    if (isOnSelection(origin, selectedShape, imageRect, tolerance)) return createDrag("move", selectedShape);
  }
  if (shapeTemplate.type !== "text") {
    return createDrag("draw", { ...shapeTemplate, points: containsPoint(imageRect, origin) ? [origin] : [] });
  }
  const touchedShape = findShapeAt(origin, { shapes, imageRect, tolerance });
  return touchedShape && createDrag("move", touchedShape);
}

/** A shape that starts beside the image has no points until the finger enters the image. */
function extendPoints({ type, points }, point, { imageRect, scale }) {
  "worklet";
  if (points.length === 0) return containsPoint(imageRect, point) ? [point] : [];
  const nextPoint = clampPoint(point, imageRect);
  if (type !== "pen") return [points[0], nextPoint];
  const isSpaced = getDistance(points[points.length - 1], nextPoint) >= PEN_POINT_SPACING_DP / scale;
  return isSpaced ? [...points, nextPoint] : points;
}

/** Returns `drag` with the `shape` that results from the finger being at `point`. */
export function continueDrag(drag, point, context) {
  "worklet";
  const { mode, origin, initialShape, shape, pointIndex } = drag;
  if (mode === "draw") return { ...drag, shape: { ...shape, points: extendPoints(shape, point, context) } };

  const [deltaX, deltaY] = [point[0] - origin[0], point[1] - origin[1]];
  if (mode === "move") return { ...drag, shape: moveShape(initialShape, [deltaX, deltaY], context.imageRect) };

  const points = initialShape.points.map(([x, y], index) =>
    index === pointIndex ? clampPoint([x + deltaX, y + deltaY], context.imageRect) : [x, y],
  );
  return { ...drag, shape: { ...shape, points } };
}

/** Null while a new shape has too few points to draw. */
export function getDraggedShape(drag) {
  "worklet";
  return !drag || (drag.mode === "draw" && drag.shape.points.length < 2) ? null : drag.shape;
}
