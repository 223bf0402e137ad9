import { ClipOp, FilterMode, MipmapMode } from "@shopify/react-native-skia";

import { drawShapes } from "./shapeDrawing";
import { getImageRect, renderJpeg, withDecodedImage } from "./skiaImages";
import { drawWithPaint } from "./skiaPaint";
import { drawStampBand, getBandHeight } from "./stampBand";
import { getVersionLayout } from "./versionLayout";
import { mapShapes } from "../utils/imageTransform";

// Above the quality of a capture, because a version is a second JPEG generation and has sharp colored edges.
export const VERSION_JPEG_QUALITY = 90;
// Behind an appended band, and beside a narrow crop.
const BACKDROP_COLOR = "#475569";

/**
 * @typedef {object} VersionScene
 * @property {import("@shopify/react-native-skia").SkImage} image The original, at any resolution.
 * @property {import("./versionLayout").VersionLayout} layout
 * @property {import("../utils/markupDocument").Shape[]} shapes In pixels of the version.
 * @property {?string} stampText
 * @property {import("./imageText").FontSet} fontSet
 */

/**
 * Draws the transformed photo and its shapes, clipped to `layout.imageRect`.
 * @param {VersionScene} scene
 */
export function drawMarkedImage(canvas, { image, layout: { imageRect, matrix, originalSize }, shapes, fontSet }) {
  canvas.save();
  canvas.clipRect(imageRect, ClipOp.Intersect, false);
  canvas.save();
  canvas.concat(matrix);
  const originalRect = { x: 0, y: 0, ...originalSize };
  canvas.drawImageRectOptions(image, getImageRect(image), originalRect, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();
  drawShapes(canvas, shapes, { imageRect, fontSet });
  canvas.restore();
}

/** Without a transform the band keeps the original's pixels. So does a photo that was uploaded without `stampText`. */
function drawBand(canvas, { image, layout, stampText, fontSet }) {
  const { width, height, bandRect, originalSize } = layout;
  if (layout.isTransformed && stampText) {
    drawStampBand(canvas, { width, height, bandHeight: bandRect.height, stampText, fontSet });
    return;
  }
  const sourceHeight = (getBandHeight(originalSize.height) * image.height()) / originalSize.height;
  const sourceRect = { x: 0, y: image.height() - sourceHeight, width: image.width(), height: sourceHeight };
  canvas.drawImageRectOptions(image, sourceRect, bandRect, FilterMode.Linear, MipmapMode.None);
}

/**
 * Draws a whole version, for the screen and for the saved image.
 * @param {VersionScene} scene
 */
export function drawVersion(canvas, scene) {
  const { width, height, imageRect, bandRect } = scene.layout;
  const backdropRect = imageRect.width < width ? { x: 0, y: 0, width, height } : bandRect;
  drawWithPaint({ color: BACKDROP_COLOR }, (paint) => canvas.drawRect(backdropRect, paint));
  drawMarkedImage(canvas, scene);
  drawBand(canvas, scene);
}

/**
 * Renders `markup` from the original at its full resolution, so that repeated saves lose nothing.
 * @returns {{ bytes: Uint8Array, width: number, height: number }}
 */
export function renderVersion({ originalBytes, markup, stampText, fontSet }) {
  return withDecodedImage(originalBytes, (image) => {
    const layout = getVersionLayout({ width: image.width(), height: image.height() }, markup.transform);
    const shapes = mapShapes(layout.matrix, markup.shapes);
    return renderJpeg({ ...layout, quality: VERSION_JPEG_QUALITY }, (canvas) =>
      drawVersion(canvas, { image, layout, shapes, stampText, fontSet }),
    );
  });
}
