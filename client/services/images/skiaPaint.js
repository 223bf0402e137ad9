import { PaintStyle, Skia, StrokeCap, StrokeJoin } from "@shopify/react-native-skia";

/** Calls `draw(paint)` with a temporary paint. It strokes when it has a `strokeWidth`, and fills otherwise. */
export function drawWithPaint({ color = "black", strokeWidth, hasSharpCorners, dashLength, blendMode }, draw) {
  "worklet";
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (blendMode) paint.setBlendMode(blendMode);
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(hasSharpCorners ? StrokeJoin.Miter : StrokeJoin.Round);
  }
  if (dashLength) {
    const dashEffect = Skia.PathEffect.MakeDash([dashLength, dashLength], 0);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  }
  draw(paint);
  paint.dispose();
}
