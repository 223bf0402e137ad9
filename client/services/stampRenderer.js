import { FilterMode, ImageFormat, MipmapMode, Skia } from "@shopify/react-native-skia";

import { drawStampBand } from "./stampBand";
import { PHOTO_JPEG_QUALITY } from "../config/constants";

/**
 * Decodes a camera frame upright, scales it down to `maxLongEdgePx`, burns the stamp in and encodes a JPEG.
 * @returns {{ bytes: Uint8Array, width: number, height: number }}
 */
export function renderStampedPhoto({ frameBytes, stampText, fontSet, maxLongEdgePx }) {
  // The garbage collector does not see the size of Skia's native memory, so each object is disposed of explicitly.
  const resources = [];
  function trackResource(resource, operation) {
    if (!resource) throw new Error(`Skia returned null: operation=${operation}, frameBytes=${frameBytes.length}`);
    resources.push(resource);
    return resource;
  }

  try {
    const frameData = trackResource(Skia.Data.fromBytes(frameBytes), "read");
    const frame = trackResource(Skia.Image.MakeImageFromEncoded(frameData), "decode");
    const scale = Math.min(1, maxLongEdgePx / Math.max(frame.width(), frame.height()));
    const width = Math.round(frame.width() * scale);
    const height = Math.round(frame.height() * scale);

    const surface = trackResource(Skia.Surface.Make(width, height), "allocate");
    const canvas = surface.getCanvas();
    canvas.drawImageRectOptions(
      frame,
      Skia.XYWHRect(0, 0, frame.width(), frame.height()),
      Skia.XYWHRect(0, 0, width, height),
      FilterMode.Linear,
      // Linear filtering alone skips source pixels below half scale.
      scale < 0.5 ? MipmapMode.Nearest : MipmapMode.None,
    );
    drawStampBand(canvas, { width, height, stampText, fontSet });

    const snapshot = trackResource(surface.makeImageSnapshot(), "snapshot");
    return { bytes: snapshot.encodeToBytes(ImageFormat.JPEG, PHOTO_JPEG_QUALITY), width, height };
  } finally {
    resources.reverse().forEach((resource) => resource.dispose());
  }
}
