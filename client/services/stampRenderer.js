import { drawScaledImage, getScaledSize, renderJpeg, withDecodedImage } from "./skiaImages";
import { drawStampBand } from "./stampBand";
import { PHOTO_JPEG_QUALITY } from "../config/constants";

/**
 * Decodes a camera frame upright, scales it down to `maxLongEdgePx`, burns the stamp in and encodes a JPEG.
 * @returns {{ bytes: Uint8Array, width: number, height: number }}
 */
export function renderStampedPhoto({ frameBytes, stampText, fontSet, maxLongEdgePx }) {
  return withDecodedImage(frameBytes, (frame) => {
    const size = getScaledSize(frame, maxLongEdgePx);
    return renderJpeg({ ...size, quality: PHOTO_JPEG_QUALITY }, (canvas) => {
      drawScaledImage(canvas, frame, size);
      drawStampBand(canvas, { ...size, stampText, fontSet });
    });
  });
}
