import { PathVerb, Skia } from "@shopify/react-native-skia";

import { MARKUP_COLORS, OUTLINE_COLOR } from "../../config/markup";
import { getArrowheadPoints, getShapeBounds, isShapeDrawn } from "../../utils/editor/markupShapes";
import { getBounds, getMidpoint } from "../../utils/planeGeometry";
import { createParagraph } from "../images/imageText";
import { drawWithPaint } from "../images/skiaPaint";

// A fraction of the stroke width.
const STROKE_OUTLINE_RATIO = 1.4;
// Fractions of the font size.
const LABEL_PADDING_X_RATIO = 0.55;
const LABEL_PADDING_Y_RATIO = 0.32;
const LABEL_RADIUS_RATIO = 0.35;
const LABEL_OUTLINE_RATIO = 0.05;
const LABEL_SHRINK_FACTOR = 0.8;

/** Quadratic curves between the midpoints of the sampled points, which round off the jitter of a finger. */
function getPenCommands({ points }) {
  "worklet";
  const curves = points
    .slice(1, -1)
    .map((point, index) => [PathVerb.Quad, ...point, ...getMidpoint(point, points[index + 2])]);
  return [[PathVerb.Move, ...points[0]], ...curves, [PathVerb.Line, ...points[points.length - 1]]];
}

function getArrowCommands(shape) {
  "worklet";
  return [shape.points, getArrowheadPoints(shape)].flatMap((polyline) =>
    polyline.map((point, index) => [index === 0 ? PathVerb.Move : PathVerb.Line, ...point]),
  );
}

/** Draws any shape but text. */
export function drawStroke(canvas, shape) {
  "worklet";
  const strokeWidth = shape.size * STROKE_OUTLINE_RATIO;
  const drawOutlined = (draw) =>
    drawWithPaint({ color: OUTLINE_COLOR, strokeWidth, hasSharpCorners: shape.type === "rectangle" }, (paint) => {
      draw(paint);
      paint.setColor(Skia.Color(MARKUP_COLORS[shape.color].fill));
      paint.setStrokeWidth(shape.size);
      draw(paint);
    });

  if (shape.type === "rectangle") {
    drawOutlined((paint) => canvas.drawRect(getBounds(shape.points), paint));
  } else if (shape.type === "ellipse") {
    drawOutlined((paint) => canvas.drawOval(getBounds(shape.points), paint));
  } else {
    const path = Skia.Path.MakeFromCmds(shape.type === "pen" ? getPenCommands(shape) : getArrowCommands(shape));
    drawOutlined((paint) => canvas.drawPath(path, paint));
    path.dispose();
  }
}

/** Wraps the text, then shrinks it, until its label fits `imageRect`. The caller disposes of `paragraph`. */
function layOutLabel({ text, color, size }, { imageRect, fontSet }) {
  for (let fontSize = size; ; fontSize *= LABEL_SHRINK_FACTOR) {
    const [paddingX, paddingY] = [fontSize * LABEL_PADDING_X_RATIO, fontSize * LABEL_PADDING_Y_RATIO];
    const maxWidth = Math.max(fontSize, imageRect.width - 2 * paddingX);
    const paragraph = createParagraph({
      text,
      fontSet,
      fontSize,
      color: MARKUP_COLORS[color].text,
      maxWidth,
      isBold: true,
    });
    const labelSize = {
      width: paragraph.getLongestLine() + 2 * paddingX,
      height: paragraph.getHeight() + 2 * paddingY,
    };
    const isInside = Math.floor(labelSize.width) <= imageRect.width && labelSize.height <= imageRect.height;
    if (isInside || fontSize < 1) return { paragraph, labelSize, fontSize, paddingX, paddingY };
    paragraph.dispose();
  }
}

export function measureLabel(shape, scene) {
  const { paragraph, labelSize } = layOutLabel(shape, scene);
  paragraph.dispose();
  return labelSize;
}

export function drawLabel(canvas, shape, scene) {
  const { paragraph, labelSize, fontSize, paddingX, paddingY } = layOutLabel(shape, scene);
  const rect = getShapeBounds({ ...shape, labelSize }, scene.imageRect);
  const radius = fontSize * LABEL_RADIUS_RATIO;
  const drawBox = (paint) => canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
  drawWithPaint({ color: MARKUP_COLORS[shape.color].fill }, drawBox);
  drawWithPaint({ color: OUTLINE_COLOR, strokeWidth: fontSize * LABEL_OUTLINE_RATIO }, drawBox);
  paragraph.paint(canvas, Math.round(rect.x + paddingX), Math.round(rect.y + paddingY));
  paragraph.dispose();
}

/** `scene` is `{ imageRect, fontSet }`. The shapes are in the coordinates of `imageRect`. */
export function drawShapes(canvas, shapes, scene) {
  for (const shape of shapes) {
    if (shape.type !== "text") drawStroke(canvas, shape);
    else if (isShapeDrawn(shape, scene.imageRect)) drawLabel(canvas, shape, scene);
  }
}
