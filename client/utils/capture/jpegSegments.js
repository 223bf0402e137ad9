const START_MARKER_LENGTH = 2;
const APP0_MARKER = 0xe0;
const START_OF_SCAN_MARKER = 0xda;

/** The segments that precede the image data, as `{ marker, start, end }`. */
export function listSegments(jpegBytes) {
  const segments = [];
  let start = START_MARKER_LENGTH;
  while (jpegBytes[start] === 0xff && jpegBytes[start + 1] !== START_OF_SCAN_MARKER) {
    const end = start + 2 + (jpegBytes[start + 2] << 8) + jpegBytes[start + 3];
    segments.push({ marker: jpegBytes[start + 1], start, end });
    start = end;
  }
  return segments;
}

export function concatenateBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns a copy with `segmentBytes` after the start marker and any JFIF segment. */
export function insertSegments(jpegBytes, segmentBytes) {
  const [firstSegment] = listSegments(jpegBytes);
  const offset = firstSegment.marker === APP0_MARKER ? firstSegment.end : START_MARKER_LENGTH;
  return concatenateBytes([jpegBytes.subarray(0, offset), segmentBytes, jpegBytes.subarray(offset)]);
}

/** Returns a copy without `segments`, which are results of listSegments. */
export function removeSegments(jpegBytes, segments) {
  const starts = [0, ...segments.map((segment) => segment.end)];
  return concatenateBytes(starts.map((start, index) => jpegBytes.subarray(start, segments[index]?.start)));
}
