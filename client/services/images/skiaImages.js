import { ClipOp, FilterMode, ImageFormat, MipmapMode, Skia } from "@shopify/react-native-skia";

import { splitColorProfile } from "./colorProfile";

// The garbage collector frees Skia's native memory late, so each object here is disposed of explicitly.

function requireResult(result, operation) {
  "worklet";
  if (!result) throw new Error(`Skia returned null: operation=${operation}`);
  return result;
}

export const getImageRect = (image) => ({ x: 0, y: 0, width: image.width(), height: image.height() });

/** Returns the result of `consumeImage(image)`, where `image` is `bytes` decoded upright. */
export function withDecodedImage(bytes, consumeImage) {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    return consumeImage(requireResult(image, "decode"));
  } finally {
    image?.dispose();
    data.dispose();
  }
}

/** Returns the image that `draw(canvas)` paints. The caller disposes of it. */
export function renderImage({ width, height }, draw) {
  "worklet";
  const surface = requireResult(Skia.Surface.Make(width, height), "allocate");
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export function encodeJpeg(image, quality) {
  "worklet";
  return requireResult(image.encodeToBytes(ImageFormat.JPEG, quality), "encode");
}

/**
 * The JPEG has no color profile, so that the caller can add that of its source.
 * @returns {{ bytes: Uint8Array, width: number, height: number }}
 */
export function renderJpeg({ width, height, quality }, draw) {
  const image = renderImage({ width, height }, draw);
  try {
    return { bytes: splitColorProfile(encodeJpeg(image, quality)).pixelBytes, width, height };
  } finally {
    image.dispose();
  }
}

/** The size of `image` within `maxLongEdgePx`. An image is never enlarged. */
export function getScaledSize(image, maxLongEdgePx) {
  const scale = Math.min(1, maxLongEdgePx / Math.max(image.width(), image.height()));
  return { width: Math.round(image.width() * scale), height: Math.round(image.height() * scale) };
}

/** Draws all of `image` at the origin, scaled to `width` by `height`. */
export function drawScaledImage(canvas, image, { width, height }) {
  // Linear filtering alone skips source pixels below half scale.
  const mipmapMode = width < image.width() / 2 ? MipmapMode.Nearest : MipmapMode.None;
  canvas.drawImageRectOptions(image, getImageRect(image), { x: 0, y: 0, width, height }, FilterMode.Linear, mipmapMode);
}

export function clipToRect(canvas, rect) {
  "worklet";
  canvas.clipRect(rect, ClipOp.Intersect, false);
}

/** Skia's createPicture, but it disposes of the recorder, which a gesture would otherwise leak on every frame. */
export function recordPicture(draw) {
  "worklet";
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
