// What the editors draw over the photo, on the UI runtime. `scale` is screen dp per image pixel.
import { ClipOp } from "@shopify/react-native-skia";

import { OUTLINE_COLOR } from "../../config/markup";
import { THEME_COLORS } from "../../config/theme";
import { getHandlePoints, getShapeBounds } from "../../utils/editor/markupShapes";
import { getCenter, inflateRect } from "../../utils/planeGeometry";
import { drawWithPaint } from "../images/skiaPaint";

const LINE_COLOR = THEME_COLORS.dark["on-media"];
const HANDLE_COLOR = THEME_COLORS.dark.accent;
const SCRIM_COLOR = THEME_COLORS.dark.scrim;
const SELECTION_MARGIN_DP = 6;
const SELECTION_HANDLE_RADIUS_DP = 8;
const CROP_HANDLE_LENGTH_DP = 22;

export function drawSelection(canvas, { shape, imageRect, scale }) {
  "worklet";
  const margin = SELECTION_MARGIN_DP / scale;
  const rect = inflateRect(getShapeBounds(shape, imageRect), margin);
  const drawBox = (paint) => canvas.drawRRect({ rect, rx: margin * 1.5, ry: margin * 1.5 }, paint);
  drawWithPaint({ color: SCRIM_COLOR, strokeWidth: 2.5 / scale }, drawBox);
  drawWithPaint({ color: LINE_COLOR, strokeWidth: 1.5 / scale, dashLength: 5 / scale }, drawBox);

  for (const point of getHandlePoints(shape)) {
    const drawHandle = (paint) => canvas.drawCircle(point[0], point[1], SELECTION_HANDLE_RADIUS_DP / scale, paint);
    drawWithPaint({ color: LINE_COLOR }, drawHandle);
    drawWithPaint({ color: OUTLINE_COLOR, strokeWidth: 2 / scale }, drawHandle);
  }
}

export function drawCropFrame(canvas, { frame, bounds, scale }) {
  "worklet";
  const { x, y, width, height } = frame;
  const [centerX, centerY] = getCenter(frame);
  const length = Math.min(CROP_HANDLE_LENGTH_DP / scale, width / 4, height / 4);

  canvas.save();
  canvas.clipRect(frame, ClipOp.Difference, false);
  drawWithPaint({ color: SCRIM_COLOR }, (paint) => canvas.drawRect(inflateRect(bounds, 1 / scale), paint));
  canvas.restore();

  drawWithPaint({ color: LINE_COLOR, strokeWidth: 1.5 / scale }, (paint) => canvas.drawRect(frame, paint));
  drawWithPaint({ color: LINE_COLOR, strokeWidth: 0.5 / scale }, (paint) => {
    for (const fraction of [1 / 3, 2 / 3]) {
      canvas.drawLine(x + width * fraction, y, x + width * fraction, y + height, paint);
      canvas.drawLine(x, y + height * fraction, x + width, y + height * fraction, paint);
    }
  });
  drawWithPaint({ color: HANDLE_COLOR, strokeWidth: 5 / scale }, (paint) => {
    for (const xSide of [-1, 1]) {
      for (const ySide of [-1, 1]) {
        // One corner handle, and the nearer half of the two edge handles beside it.
        const [cornerX, cornerY] = [centerX + (xSide * width) / 2, centerY + (ySide * height) / 2];
        canvas.drawLine(cornerX, cornerY, cornerX - xSide * length, cornerY, paint);
        canvas.drawLine(cornerX, cornerY, cornerX, cornerY - ySide * length, paint);
        canvas.drawLine(centerX, cornerY, centerX + (xSide * length) / 2, cornerY, paint);
        canvas.drawLine(cornerX, centerY, cornerX, centerY + (ySide * length) / 2, paint);
      }
    }
  });
}
