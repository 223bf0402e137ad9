// The geometry of shapes. A text shape needs `labelSize`, the measured size of its label.
import { MARKUP_SIZES } from "../../config/markup";
import {
  centerRectWithin,
  clampNumber,
  clampPoint,
  containsPoint,
  getBounds,
  getCenter,
  getDistance,
  getDistanceToSegment,
  inflateRect,
} from "../planeGeometry";

const ARROWHEAD_LENGTH_RATIO = 5;
const ARROWHEAD_ANGLE_RAD = Math.PI / 6;
const ELLIPSE_SEGMENT_COUNT = 48;

/** The stroke width or font size in pixels for `sizeName`, a key of MARKUP_SIZES. */
export function getShapeSize(type, sizeName, imageRect) {
  const { fontSizeRatio, strokeWidthRatio } = MARKUP_SIZES[sizeName];
  return ((type === "text" ? fontSizeRatio : strokeWidthRatio) * (imageRect.width + imageRect.height)) / 2;
}

export function getNearestSizeName({ type, size }, imageRect) {
  const getDifference = (sizeName) => Math.abs(getShapeSize(type, sizeName, imageRect) - size);
  return Object.keys(MARKUP_SIZES).sort((a, b) => getDifference(a) - getDifference(b))[0];
}

/** A stroke is clipped by a crop. A label is whole, or absent when its center is cropped away. */
export const isShapeDrawn = ({ type, points }, imageRect) =>
  type !== "text" || containsPoint(inflateRect(imageRect, 1), points[0]);

/** The polyline of an arrow's head. */
export function getArrowheadPoints({ points: [tail, tip], size }) {
  "worklet";
  const length = Math.min(size * ARROWHEAD_LENGTH_RATIO, getDistance(tail, tip) * 0.6);
  const shaftAngle = Math.atan2(tail[1] - tip[1], tail[0] - tip[0]);
  const getEndPoint = (angle) => [tip[0] + length * Math.cos(angle), tip[1] + length * Math.sin(angle)];
  return [getEndPoint(shaftAngle - ARROWHEAD_ANGLE_RAD), tip, getEndPoint(shaftAngle + ARROWHEAD_ANGLE_RAD)];
}

/** A label near an edge shifts inward, so that none of it is clipped. */
export function getShapeBounds(shape, imageRect) {
  "worklet";
  if (shape.type === "text") return centerRectWithin(shape.labelSize, shape.points[0], imageRect);
  const points = shape.type === "arrow" ? [...shape.points, ...getArrowheadPoints(shape)] : shape.points;
  return inflateRect(getBounds(points), shape.size / 2);
}

function getPolyline({ type, points }) {
  "worklet";
  if (type === "pen" || type === "arrow") return points;
  const [[x1, y1], [x2, y2]] = points;
  if (type === "rectangle") return [points[0], [x2, y1], points[1], [x1, y2], points[0]];
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return [(x1 + x2 + (x2 - x1) * Math.cos(angle)) / 2, (y1 + y2 + (y2 - y1) * Math.sin(angle)) / 2];
  });
}

/** The distance to the nearest painted pixel. The inside of a rectangle or an ellipse is not painted. */
export function getDistanceToShape(point, shape, imageRect) {
  "worklet";
  if (shape.type === "text") return getDistance(point, clampPoint(point, getShapeBounds(shape, imageRect)));
  const polyline = getPolyline(shape);
  const distances = polyline.map((start, index) => getDistanceToSegment(point, start, polyline[index + 1] ?? start));
  return Math.max(0, Math.min(...distances) - shape.size / 2);
}

/** The nearest shape within `tolerance` of `point`, and the topmost of equally near ones. */
export function findShapeAt(point, { shapes, imageRect, tolerance }) {
  "worklet";
  let nearestShape = null;
  let nearestDistance = tolerance;
  for (const shape of shapes) {
    const distance = getDistanceToShape(point, shape, imageRect);
    if (distance <= nearestDistance) {
      nearestShape = shape;
      nearestDistance = distance;
    }
  }
  return nearestShape;
}

/** The points that can be dragged to reshape a selected shape. */
export function getHandlePoints({ type, points }) {
  "worklet";
  return type === "pen" || type === "text" ? [] : points;
}

/** The shape's center does not leave `imageRect`, or move farther from it, so that the shape stays reachable. */
export function moveShape(shape, [deltaX, deltaY], { x, y, width, height }) {
  "worklet";
  const [centerX, centerY] = getCenter(getBounds(shape.points));
  const offsetX = clampNumber(deltaX, Math.min(0, x - centerX), Math.max(0, x + width - centerX));
  const offsetY = clampNumber(deltaY, Math.min(0, y - centerY), Math.max(0, y + height - centerY));
  return { ...shape, points: shape.points.map((point) => [point[0] + offsetX, point[1] + offsetY]) };
}
