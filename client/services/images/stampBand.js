import { Skia } from "@shopify/react-native-skia";

import { createParagraph } from "./imageText";
import { drawWithPaint } from "./skiaPaint";
import { STAMP_SEPARATOR } from "../../utils/capture/stampText";

const BAND_HEIGHT_RATIO = 0.03;
const BAND_COLOR = "rgba(0, 0, 0, 0.6)";
const TEXT_COLOR = "white";
// Fractions of the band height.
const PADDING_RATIO = 0.4;
const MAX_FONT_SIZE_RATIO_BY_LINE_COUNT = { 1: 0.6, 2: 0.38 };
// The distance from the middle of a line to its baseline, as a fraction of the font size.
const BASELINE_OFFSET_RATIO = 0.36;
const MEASUREMENT_FONT_SIZE = 100;

export const getBandHeight = (imageHeight) => Math.max(1, Math.round(imageHeight * BAND_HEIGHT_RATIO));

/** The height of a band below `photoHeight` pixels that has the usual share of their combined height. */
export const getAppendedBandHeight = (photoHeight) => getBandHeight(photoHeight / (1 - BAND_HEIGHT_RATIO));

/** Draws the stamp over the bottom of an image of `width` by `height` pixels. */
export function drawStampBand(canvas, { width, height, bandHeight = getBandHeight(height), stampText, fontSet }) {
  const bandTop = height - bandHeight;
  const padding = bandHeight * PADDING_RATIO;

  const bandRect = Skia.XYWHRect(0, bandTop, width, bandHeight);
  drawWithPaint({ color: BAND_COLOR }, (paint) => canvas.drawRect(bandRect, paint));

  const { lines, fontSize } = layOutStampText({ stampText, fontSet, bandHeight, maxWidth: width - 2 * padding });
  const lineHeight = bandHeight / lines.length;
  lines.forEach((text, lineIndex) => {
    const paragraph = createParagraph({ text, fontSet, fontSize, color: TEXT_COLOR });
    const baseline = bandTop + lineHeight * (lineIndex + 0.5) + fontSize * BASELINE_OFFSET_RATIO;
    paragraph.paint(canvas, padding, baseline - paragraph.getLineMetrics()[0].baseline);
    paragraph.dispose();
  });
}

/** Chooses between one line and each two-line split at a separator: whichever fits `maxWidth` in the largest font. */
function layOutStampText({ stampText, fontSet, bandHeight, maxWidth }) {
  function fitLines(lines) {
    const widthPerFontSize = Math.max(...lines.map((line) => measureWidthPerFontSize(line, fontSet)));
    const maxFontSize = bandHeight * MAX_FONT_SIZE_RATIO_BY_LINE_COUNT[lines.length];
    return { lines, fontSize: Math.min(maxFontSize, maxWidth / widthPerFontSize) };
  }

  let bestLayout = fitLines([stampText]);
  if (bestLayout.fontSize >= bandHeight * MAX_FONT_SIZE_RATIO_BY_LINE_COUNT[2]) return bestLayout;

  const fields = stampText.split(STAMP_SEPARATOR);
  for (let index = 1; index < fields.length; index++) {
    const layout = fitLines([fields.slice(0, index).join(STAMP_SEPARATOR), fields.slice(index).join(STAMP_SEPARATOR)]);
    if (layout.fontSize > bestLayout.fontSize) bestLayout = layout;
  }
  return bestLayout;
}

function measureWidthPerFontSize(text, fontSet) {
  const paragraph = createParagraph({ text, fontSet, fontSize: MEASUREMENT_FONT_SIZE, color: TEXT_COLOR });
  const width = paragraph.getLongestLine();
  paragraph.dispose();
  return width / MEASUREMENT_FONT_SIZE;
}
