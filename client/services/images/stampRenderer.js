import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";

import { splitColorProfile } from "./colorProfile";
import { drawScaledImage, encodeJpeg, getScaledSize, recordPicture, renderImage, withDecodedImage } from "./skiaImages";
import { drawStampBand } from "./stampBand";
import { PHOTO_JPEG_QUALITY } from "../../config/constants";

const PIXEL_INFO = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

/** Recording is fast: on a phone, Skia decodes the frame only when the picture is drawn. */
function recordStampedPhoto({ frameBytes, stampText, fontSet, maxLongEdgePx }) {
  return withDecodedImage(frameBytes, (frame) => {
    const size = getScaledSize(frame, maxLongEdgePx);
    const picture = recordPicture((canvas) => {
      drawScaledImage(canvas, frame, size);
      drawStampBand(canvas, { ...size, stampText, fontSet });
    });
    return { picture, size };
  });
}

export function encodePicture(picture, size) {
  "worklet";
  const image = renderImage(size, (canvas) => {
    canvas.clear(Skia.Color("rgba(0, 0, 0, 0)"));
    canvas.drawPicture(picture);
    // When decoding fails, as it does without enough memory, Skia draws nothing and reports no error.
    const alpha = canvas.readPixels(0, 0, PIXEL_INFO)[3];
    if (alpha === 0) throw new Error(`frame was not drawn: width=${size.width}, height=${size.height}`);
  });
  try {
    return encodeJpeg(image, PHOTO_JPEG_QUALITY);
  } finally {
    image.dispose();
  }
}

const buildResult = (jpegBytes, size) => ({ bytes: splitColorProfile(jpegBytes).pixelBytes, ...size });

/**
 * Decodes `frameBytes` upright, scales it down to `maxLongEdgePx`, burns `stampText` in and encodes a JPEG without a
 * color profile.
 * @returns {{ bytes: Uint8Array, width: number, height: number }}
 */
export function renderStampedPhoto(options) {
  const { picture, size } = recordStampedPhoto(options);
  try {
    return buildResult(encodePicture(picture, size), size);
  } finally {
    picture.dispose();
  }
}

/** Like renderStampedPhoto, but the `workerThread` adapter does the decoding, scaling and encoding. */
export async function renderStampedPhotoOnThread(workerThread, options) {
  const { picture, size } = recordStampedPhoto(options);
  try {
    return buildResult(await workerThread.runWorklet(encodePicture, picture, size), size);
  } finally {
    picture.dispose();
  }
}
