import { concatenateBytes, listSegments, removeSegments } from "../../utils/capture/jpegSegments";

const APP2_MARKER = 0xe2;
const ICC_SIGNATURE = "ICC_PROFILE\0";

function listProfileSegments(jpegBytes) {
  const readSignature = (start) =>
    String.fromCharCode(...jpegBytes.subarray(start + 4, start + 4 + ICC_SIGNATURE.length));
  return listSegments(jpegBytes).filter(
    ({ marker, start }) => marker === APP2_MARKER && readSignature(start) === ICC_SIGNATURE,
  );
}

/**
 * Separates a JPEG from its ICC profile. Render `pixelBytes`, then add `profileBytes`, which may be empty, to the
 * output with insertSegments.
 *
 * On a phone, Skia's raster surface has no color space: it neither converts a Display P3 frame nor tags its output,
 * which would make the colors dull. Without a profile the values pass through unchanged, on every Skia build.
 */
export function splitColorProfile(jpegBytes) {
  const segments = listProfileSegments(jpegBytes);
  return {
    pixelBytes: removeSegments(jpegBytes, segments),
    profileBytes: concatenateBytes(segments.map(({ start, end }) => jpegBytes.subarray(start, end))),
  };
}
