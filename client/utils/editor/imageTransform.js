import { getBounds } from "../planeGeometry";

/**
 * Every edit of a photo so far. The original is cropped, then mirrored left to right, then rotated.
 * @typedef {object} ImageTransform
 * @property {?{ x: number, y: number, width: number, height: number }} crop In pixels of the original.
 * @property {boolean} isMirrored
 * @property {0 | 90 | 180 | 270} rotationDeg Clockwise.
 */

/** @type {ImageTransform} */
export const IDENTITY_TRANSFORM = { crop: null, isMirrored: false, rotationDeg: 0 };

export const isIdentityTransform = ({ crop, isMirrored, rotationDeg }) => !crop && !isMirrored && rotationDeg === 0;

// These three act on the image as it is displayed, whatever its transform.

export const rotateClockwise = (transform) => ({ ...transform, rotationDeg: (transform.rotationDeg + 90) % 360 });

export function flipHorizontally({ crop, isMirrored, rotationDeg }) {
  return { crop, isMirrored: !isMirrored, rotationDeg: (360 - rotationDeg) % 360 };
}

export const flipVertically = (transform) => rotateClockwise(rotateClockwise(flipHorizontally(transform)));

/** The row-major 3×3 matrix that mirrors, rotates and scales about `sourceCenter`, and moves it to `targetCenter`. */
export function createMatrix({ isMirrored, rotationDeg, scale, sourceCenter, targetCenter }) {
  const cosine = scale * Math.round(Math.cos((rotationDeg * Math.PI) / 180));
  const sine = scale * Math.round(Math.sin((rotationDeg * Math.PI) / 180));
  const mirrorSign = isMirrored ? -1 : 1;
  const [a, b, c, d] = [cosine * mirrorSign, -sine, sine * mirrorSign, cosine];
  const [x, y] = sourceCenter;
  return [a, b, targetCenter[0] - a * x - b * y, c, d, targetCenter[1] - c * x - d * y, 0, 0, 1];
}

export function invertMatrix([a, b, tx, c, d, ty]) {
  const determinant = a * d - b * c;
  return [d, -b, b * ty - d * tx, -c, a, c * tx - a * ty, 0, 0, determinant].map((value) => value / determinant);
}

export const mapPoint = ([a, b, tx, c, d, ty], [x, y]) => [a * x + b * y + tx, c * x + d * y + ty];

export function mapRect(matrix, { x, y, width, height }) {
  return getBounds([mapPoint(matrix, [x, y]), mapPoint(matrix, [x + width, y + height])]);
}

/** Maps only the points and the size of each shape, so that text is never rotated or mirrored. */
export function mapShapes(matrix, shapes) {
  const scale = Math.hypot(matrix[0], matrix[3]);
  return shapes.map((shape) => ({
    ...shape,
    size: shape.size * scale,
    points: shape.points.map((point) => mapPoint(matrix, point)),
  }));
}
