import { BlendMode, FilterMode, MipmapMode } from "@shopify/react-native-skia";

import { drawShapes } from "./shapeDrawing";
import { getVersionLayout } from "./versionLayout";
import { insertSegments } from "../../utils/capture/jpegSegments";
import { mapShapes } from "../../utils/editor/imageTransform";
import { splitColorProfile } from "../images/colorProfile";
import { writeExif } from "../images/exif";
import {
  clipToRect,
  drawScaledImage,
  getImageRect,
  getScaledSize,
  renderImage,
  renderJpeg,
  withDecodedImage,
} from "../images/skiaImages";
import { drawWithPaint } from "../images/skiaPaint";
import { drawStampBand, getBandHeight } from "../images/stampBand";

// Above the quality of a capture, because a version is a second JPEG generation and has sharp colored edges.
export const VERSION_JPEG_QUALITY = 90;
// The largest texture that every phone's GPU supports.
const MAX_DISPLAY_EDGE_PX = 4096;
// Behind an appended band, and beside a narrow crop.
export const BACKDROP_COLOR = "#475569";

/**
 * @typedef {object} VersionScene
 * @property {import("@shopify/react-native-skia").SkImage} image The original, at any resolution.
 * @property {import("./versionLayout").VersionLayout} layout
 * @property {import("../../utils/editor/markupDocument").Shape[]} shapes In pixels of the version.
 * @property {?string} stampText
 * @property {import("../images/imageText").FontSet} fontSet
 */

/** BlendMode.Src lets Skia copy the opaque pixels instead of blending them. */
function copyPixels(canvas, image, targetRect) {
  drawWithPaint({ blendMode: BlendMode.Src }, (paint) =>
    canvas.drawImageRectOptions(image, getImageRect(image), targetRect, FilterMode.Linear, MipmapMode.Linear, paint),
  );
}

/**
 * Draws the transformed photo and its shapes, clipped to `layout.imageRect`.
 * @param {VersionScene} scene
 */
export function drawMarkedImage(canvas, { image, layout: { imageRect, matrix, originalSize }, shapes, fontSet }) {
  canvas.save();
  clipToRect(canvas, imageRect);
  canvas.save();
  canvas.concat(matrix);
  copyPixels(canvas, image, { x: 0, y: 0, ...originalSize });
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
  const scaledHeight = (originalSize.height * bandRect.height) / getBandHeight(originalSize.height);
  canvas.save();
  clipToRect(canvas, bandRect);
  copyPixels(canvas, image, { x: 0, y: height - scaledHeight, width, height: scaledHeight });
  canvas.restore();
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
 * Decodes the original once for an editing session: `image` for saving, and `displayImage` for the screen.
 * The caller calls `dispose`.
 */
export function decodeOriginal(bytes) {
  const copyImage = (source, maxLongEdgePx) => {
    const size = getScaledSize(source, maxLongEdgePx);
    return renderImage(size, (canvas) => drawScaledImage(canvas, source, size));
  };
  const { pixelBytes, profileBytes } = splitColorProfile(bytes);
  const image = withDecodedImage(pixelBytes, (encodedImage) => copyImage(encodedImage, Infinity));
  const size = { width: image.width(), height: image.height() };
  const displayImage =
    Math.max(size.width, size.height) > MAX_DISPLAY_EDGE_PX ? copyImage(image, MAX_DISPLAY_EDGE_PX) : image;
  return {
    image,
    displayImage,
    size,
    profileBytes,
    dispose: () => new Set([image, displayImage]).forEach((item) => item.dispose()),
  };
}

/**
 * Renders `markup` from the result of decodeOriginal at its full resolution, so that repeated saves lose nothing.
 * @returns {{ bytes: Uint8Array, width: number, height: number }}
 */
export function renderVersion({ original, markup, photo, fontSet }) {
  const layout = getVersionLayout(original.size, markup.transform);
  const shapes = mapShapes(layout.matrix, markup.shapes);
  const { bytes, width, height } = renderJpeg({ ...layout, quality: VERSION_JPEG_QUALITY }, (canvas) =>
    drawVersion(canvas, { image: original.image, layout, shapes, stampText: photo.stampText, fontSet }),
  );
  return { bytes: writeExif(insertSegments(bytes, original.profileBytes), photo), width, height };
}
