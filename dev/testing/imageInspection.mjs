// Creates and reads images with libraries that are independent of the app's renderer.
import englishData from "@tesseract.js-data/eng";
import exifr from "exifr";
import sharp from "sharp";
import { createWorker, OEM } from "tesseract.js";

const BAND_HEIGHT_RATIO = 0.03;
const OCR_BAND_HEIGHT = 96;

/** A JPEG of one color, with a red square in its stored top-left corner. `orientation` is its EXIF orientation. */
export async function createTestImage({ width, height, color = "white", orientation = 1 }) {
  const markerSize = Math.round(Math.min(width, height) / 4);
  const marker = { create: { width: markerSize, height: markerSize, channels: 3, background: "red" } };
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return new Uint8Array(
    await image
      .composite([{ input: marker, left: 0, top: 0 }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer(),
  );
}

/** The same colors, as Display P3 values with that profile. */
export const convertToDisplayP3 = (bytes) => sharp(Buffer.from(bytes)).withIccProfile("p3").jpeg().toBuffer();

/** The raw EXIF tags by name, and `latitude` and `longitude` in degrees. */
export const readExifTags = (bytes) => exifr.parse(Buffer.from(bytes), { reviveValues: false, translateValues: false });

/** `getPixel(x, y)` returns [red, green, blue]. */
export async function decodeImage(bytes) {
  const { data, info } = await sharp(Buffer.from(bytes)).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const getPixel = (x, y) => {
    const offset = (Math.floor(y) * info.width + Math.floor(x)) * 3;
    return [...data.subarray(offset, offset + 3)];
  };
  return { width: info.width, height: info.height, getPixel };
}

/** Reads the white text in the bottom 3% of an image by OCR. Digits and letters are reliable; symbols are not. */
export async function readStampBand(bytes) {
  const image = sharp(Buffer.from(bytes));
  const { width, height } = await image.metadata();
  const bandHeight = Math.round(height * BAND_HEIGHT_RATIO);
  const band = image.extract({ left: 0, top: height - bandHeight, width, height: bandHeight });
  const blackOnWhite = await band.resize({ height: OCR_BAND_HEIGHT }).threshold(160).negate().png().toBuffer();
  const worker = await createWorker(englishData.code, OEM.LSTM_ONLY, {
    langPath: englishData.langPath,
    cacheMethod: "none",
  });
  try {
    return (await worker.recognize(blackOnWhite)).data.text.trim();
  } finally {
    await worker.terminate();
  }
}
