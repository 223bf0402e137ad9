import { PaintStyle, Skia, StrokeCap, StrokeJoin } from "@shopify/react-native-skia";

/** Calls `draw(paint)` with a temporary paint. It strokes when it has a `strokeWidth`, and fills otherwise. */
export function drawWithPaint({ color, strokeWidth, dashLength }, draw) {
  "worklet";
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  if (dashLength) {
    const dashEffect = Skia.PathEffect.MakeDash([dashLength, dashLength], 0);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  }
  draw(paint);
  paint.dispose();
}
