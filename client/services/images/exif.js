import piexif from "piexifjs";

import { insertSegments } from "../../utils/capture/jpegSegments";
import { getLocalDate, getUtcOffset } from "../../utils/dates";

const { ExifIFD, GPSHelper, GPSIFD, ImageIFD, TAGS } = piexif;
const APP1_MARKER = 0xe1;
const RATIONAL_DENOMINATOR = 100;

// piexifjs predates EXIF 2.31, which added the UTC offset.
const OFFSET_TIME_ORIGINAL = 0x9011;
TAGS.Exif[OFFSET_TIME_ORIGINAL] = { name: "OffsetTimeOriginal", type: "Ascii" };

const toRational = (value) => [Math.round(Math.abs(value) * RATIONAL_DENOMINATOR), RATIONAL_DENOMINATOR];

function buildTimeTags(capturedAt) {
  return {
    [ExifIFD.ExifVersion]: "0231",
    [ExifIFD.DateTimeOriginal]: `${getLocalDate(capturedAt).replaceAll("-", ":")} ${capturedAt.slice(11, 19)}`,
    [ExifIFD.SubSecTimeOriginal]: /\.(\d{3})/.exec(capturedAt)?.[1] ?? "000",
    [OFFSET_TIME_ORIGINAL]: getUtcOffset(capturedAt),
  };
}

function buildGpsTags({ lat, lng, accuracyM, headingDeg, altitudeM }) {
  return {
    ...(lat != null && {
      [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
      [GPSIFD.GPSLatitudeRef]: lat < 0 ? "S" : "N",
      [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(lat),
      [GPSIFD.GPSLongitudeRef]: lng < 0 ? "W" : "E",
      [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(lng),
    }),
    ...(accuracyM != null && { [GPSIFD.GPSHPositioningError]: toRational(accuracyM) }),
    ...(altitudeM != null && {
      [GPSIFD.GPSAltitudeRef]: altitudeM < 0 ? 1 : 0,
      [GPSIFD.GPSAltitude]: toRational(altitudeM),
    }),
    ...(headingDeg != null && {
      // "T" is true north. The direction must be below 360 after rounding.
      [GPSIFD.GPSImgDirectionRef]: "T",
      [GPSIFD.GPSImgDirection]: toRational(Number(headingDeg.toFixed(2)) % 360),
    }),
  };
}

/** Returns a copy of an upright JPEG that has no EXIF, with the time and sensor fields of `photo` as EXIF. */
export function writeExif(jpegBytes, photo) {
  const exifText = piexif.dump({
    "0th": { [ImageIFD.Orientation]: 1, [ImageIFD.Software]: "Snapline" },
    Exif: buildTimeTags(photo.capturedAt),
    GPS: buildGpsTags(photo),
  });
  const length = exifText.length + 2;
  const segment = [
    0xff,
    APP1_MARKER,
    length >> 8,
    length & 0xff,
    ...Array.from(exifText, (character) => character.charCodeAt(0)),
  ];

  // piexif.insert would convert the whole image to a string.
  return insertSegments(jpegBytes, segment);
}
