import { createMatrix, isIdentityTransform } from "../../utils/editor/imageTransform";
import { clampPoint, getBounds, getCenter } from "../../utils/planeGeometry";
import { getAppendedBandHeight, getBandHeight } from "../images/stampBand";

// These keep the stamp legible after any crop: a small crop is enlarged, a narrow one is padded at its sides, and a
// flat one gets a band of more than 3% of its height.
const MIN_LONG_EDGE_PX = 1280;
const MIN_WIDTH_TO_HEIGHT_RATIO = 0.4;
const MIN_BAND_HEIGHT_TO_WIDTH_RATIO = 0.016;

/**
 * @typedef {object} VersionLayout
 * @property {number} width
 * @property {number} height
 * @property {object} imageRect The part of the version that shows the photo.
 * @property {object} bandRect The part of the version that shows the stamp.
 * @property {number[]} matrix Maps pixels of the original to pixels of the version.
 * @property {{ width: number, height: number }} originalSize
 * @property {boolean} isTransformed
 */

/** The part of the original that a version shows. Whatever `crop` is, it excludes the original's band. */
function getSourceRect({ width, height }, crop) {
  const photoRect = { x: 0, y: 0, width, height: height - getBandHeight(height) };
  if (!crop) return photoRect;
  const topLeft = [Math.min(crop.x, width - 1), Math.min(crop.y, photoRect.height - 1)];
  return getBounds([topLeft, clampPoint([crop.x + crop.width, crop.y + crop.height], photoRect)]);
}

/** @returns {VersionLayout} With the identity transform, its size is `originalSize`. */
export function getVersionLayout(originalSize, transform) {
  const isTransformed = !isIdentityTransform(transform);
  const sourceRect = getSourceRect(originalSize, transform.crop);
  const getLongEdge = ({ width, height }) => Math.max(width, height);

  const minLongEdge = Math.min(MIN_LONG_EDGE_PX, getLongEdge(getSourceRect(originalSize, null)));
  const scale = Math.max(1, minLongEdge / getLongEdge(sourceRect));
  const edges = [sourceRect.width, sourceRect.height].map((length) => Math.round(length * scale));
  const [imageWidth, imageHeight] = transform.rotationDeg % 180 === 0 ? edges : edges.reverse();

  const width = Math.max(imageWidth, isTransformed ? Math.round(imageHeight * MIN_WIDTH_TO_HEIGHT_RATIO) : 0);
  const bandHeight = isTransformed
    ? Math.max(getAppendedBandHeight(imageHeight), Math.round(width * MIN_BAND_HEIGHT_TO_WIDTH_RATIO))
    : getBandHeight(originalSize.height);
  const imageRect = { x: Math.floor((width - imageWidth) / 2), y: 0, width: imageWidth, height: imageHeight };

  return {
    width,
    height: imageHeight + bandHeight,
    imageRect,
    bandRect: { x: 0, y: imageHeight, width, height: bandHeight },
    matrix: createMatrix({
      ...transform,
      scale,
      sourceCenter: getCenter(sourceRect),
      targetCenter: getCenter(imageRect),
    }),
    originalSize,
    isTransformed,
  };
}
