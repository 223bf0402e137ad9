// The crop frame is a rect inside `bounds`. A handle is [xSide, ySide], each -1, 0 or 1: [-1, -1] is the top left
// corner, [1, 0] the right edge, and [0, 0] the inside, which moves the frame.
import { centerRectWithin, clampNumber, containsPoint, getCenter, inflateRect } from "../planeGeometry";

const MIN_EDGE_RATIO = 0.1;

/** `rotatedName` is the preset that the frame has after a quarter turn, if that is another one. */
export const ASPECT_PRESETS = {
  free: { label: "Free", getRatio: () => null },
  original: { label: "Original", getRatio: (bounds) => bounds.width / bounds.height },
  square: { label: "Square", getRatio: () => 1 },
  "4:3": { label: "4:3", getRatio: () => 4 / 3, rotatedName: "3:4" },
  "3:4": { label: "3:4", getRatio: () => 3 / 4, rotatedName: "4:3" },
  "16:9": { label: "16:9", getRatio: () => 16 / 9, rotatedName: "9:16" },
  "9:16": { label: "9:16", getRatio: () => 9 / 16, rotatedName: "16:9" },
};

/** A frame of `aspectRatio` with the same center and the same zoom, so that trying presets does not shrink it. */
export function applyAspectRatio(frame, aspectRatio, bounds) {
  const fillRatio = Math.max(frame.width / bounds.width, frame.height / bounds.height);
  const width = fillRatio * Math.min(bounds.width, bounds.height * aspectRatio);
  return centerRectWithin({ width, height: width / aspectRatio }, getCenter(frame), bounds);
}

function getSide(position, start, length, tolerance) {
  "worklet";
  // The middle of a small frame stays free for moving it.
  const inset = Math.min(tolerance, length / 4);
  if (position <= start + inset) return -1;
  return position >= start + length - inset ? 1 : 0;
}

export function findHandle(frame, point, tolerance) {
  "worklet";
  if (!containsPoint(inflateRect(frame, tolerance), point)) return null;
  return [getSide(point[0], frame.x, frame.width, tolerance), getSide(point[1], frame.y, frame.height, tolerance)];
}

/** How long the frame can become on one axis while the edge opposite to `side` stays where it is. */
function getMaxLength(side, start, length, boundsStart, boundsLength) {
  "worklet";
  if (side === 0) return boundsLength;
  return side < 0 ? start + length - boundsStart : boundsStart + boundsLength - start;
}

/** The frame after its `handle` is dragged by `delta`. `aspectRatio` is null for a free frame. */
export function dragFrame({ frame, handle: [xSide, ySide], delta, aspectRatio, bounds }) {
  "worklet";
  const [centerX, centerY] = getCenter(frame);
  if (xSide === 0 && ySide === 0) return centerRectWithin(frame, [centerX + delta[0], centerY + delta[1]], bounds);

  const minEdge = MIN_EDGE_RATIO * Math.min(bounds.width, bounds.height);
  const maxWidth = getMaxLength(xSide, frame.x, frame.width, bounds.x, bounds.width);
  const maxHeight = getMaxLength(ySide, frame.y, frame.height, bounds.y, bounds.height);
  let width = clampNumber(frame.width + xSide * delta[0], minEdge, maxWidth);
  let height = clampNumber(frame.height + ySide * delta[1], minEdge, maxHeight);

  if (aspectRatio) {
    const [xWeight, yWeight] = [Math.abs(xSide), Math.abs(ySide)];
    const meanWidth = (xWeight * width + yWeight * height * aspectRatio) / (xWeight + yWeight);
    width = clampNumber(meanWidth, minEdge * Math.max(1, aspectRatio), Math.min(maxWidth, maxHeight * aspectRatio));
    height = width / aspectRatio;
  }

  const center = [centerX + (xSide * (width - frame.width)) / 2, centerY + (ySide * (height - frame.height)) / 2];
  return centerRectWithin({ width, height }, center, bounds);
}
