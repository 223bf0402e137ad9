// These worklets run on the UI thread for every frame. Skia's 32-bit floats cannot hold a world position at site zoom,
// so everything is converted to view pixels before it is drawn.
import { ClipOp } from "@shopify/react-native-skia";

import { getMetersPerPixel, getWorldSize, toViewPoint } from "./projection";
import { getScale } from "./scale";
import { TILE_EXTENT, TILE_FADE_END_ZOOM, TILE_FADE_START_ZOOM } from "./worldTiles";
import { drawWithPaint } from "../../services/images/skiaPaint";
import { clampNumber } from "../../utils/planeGeometry";

// In drawing order. A layer without a width is filled.
const LAYER_STYLES = [
  { name: "land", colorToken: "control", lineWidth: 0 },
  { name: "lakes", colorToken: "water", lineWidth: 0 },
  { name: "rivers", colorToken: "water", lineWidth: 1.25 },
  { name: "states", colorToken: "input-border", lineWidth: 0.5 },
  { name: "countries", colorToken: "input-border", lineWidth: 1 },
];
const DASH_PERIOD = 11;
const DASH_FRACTION = 0.5;
const CONE_RADIUS = 62;
const CONE_ANGLE_DEG = 56;

function drawTile(canvas, { position, width, paths }, { camera, size, colors }) {
  "worklet";
  const origin = toViewPoint(position, camera, size);
  const scale = (width * getWorldSize(camera.zoom)) / TILE_EXTENT;
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(scale, scale);
  canvas.clipRect({ x: 0, y: 0, width: TILE_EXTENT, height: TILE_EXTENT }, ClipOp.Intersect, false);
  LAYER_STYLES.forEach(({ name, colorToken, lineWidth }) => {
    drawWithPaint({ color: colors[colorToken], strokeWidth: lineWidth / scale }, (paint) =>
      canvas.drawPath(paths[name], paint),
    );
  });
  canvas.restore();
}

function fillView(canvas, color, opacity) {
  "worklet";
  drawWithPaint({ color }, (paint) => {
    paint.setAlphaf(opacity);
    canvas.drawPaint(paint);
  });
}

/** A square of the grid is as wide as the scale bar. */
function drawGrid(canvas, opacity, { camera, size, gridOrigin, colors }) {
  "worklet";
  // The scale varies with latitude. Rounding keeps lines that are far from the origin still during a pan.
  const spacing = getScale({ y: Math.round(camera.y * 10_000) / 10_000, zoom: camera.zoom }).width;
  const origin = toViewPoint(gridOrigin, camera, size);
  fillView(canvas, colors.control, opacity);
  drawWithPaint({ color: colors["input-border"], strokeWidth: 1 }, (paint) => {
    paint.setAlphaf(0.28 * opacity);
    for (let x = origin.x % spacing; x < size.width; x += spacing) canvas.drawLine(x, 0, x, size.height, paint);
    for (let y = origin.y % spacing; y < size.height; y += spacing) canvas.drawLine(0, y, size.width, y, paint);
  });
}

function drawSite(canvas, { camera, size, site, colors }) {
  "worklet";
  const { x, y } = toViewPoint(site.position, camera, size);
  const radius = site.radiusM / getMetersPerPixel({ y: site.position.y, zoom: camera.zoom });
  if (radius < DASH_PERIOD) return;
  drawWithPaint({ color: colors.accent }, (paint) => {
    paint.setAlphaf(0.07);
    canvas.drawCircle(x, y, radius, paint);
  });

  // The outline can be millions of pixels long, so only the dashes of the arc nearest to the view are drawn.
  const dashAngle = (2 * Math.PI) / 2 ** Math.round(Math.log2((2 * Math.PI * radius) / DASH_PERIOD));
  const viewAngle = Math.atan2(size.height / 2 - y, size.width / 2 - x);
  const halfArcAngle = Math.PI * Math.min(1, Math.hypot(size.width, size.height) / 2 / radius);
  const firstAngle = Math.ceil((viewAngle - halfArcAngle) / dashAngle) * dashAngle;
  const getOutlinePoint = (angle) => [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  drawWithPaint({ color: colors["accent-strong"], strokeWidth: 2 }, (paint) => {
    for (let angle = firstAngle; angle < viewAngle + halfArcAngle; angle += dashAngle) {
      canvas.drawLine(...getOutlinePoint(angle), ...getOutlinePoint(angle + dashAngle * DASH_FRACTION), paint);
    }
  });
}

function drawCones(canvas, { camera, size, cones, colors }) {
  "worklet";
  drawWithPaint({ color: colors["accent-strong"] }, (paint) => {
    paint.setAlphaf(0.4);
    for (const { position, headingDeg } of cones) {
      const { x, y } = toViewPoint(position, camera, size);
      const oval = { x: x - CONE_RADIUS, y: y - CONE_RADIUS, width: 2 * CONE_RADIUS, height: 2 * CONE_RADIUS };
      // Skia measures angles from the east, and a heading is measured from the north.
      canvas.drawArc(oval, headingDeg - 90 - CONE_ANGLE_DEG / 2, CONE_ANGLE_DEG, true, paint);
    }
  });
}

/** Draws everything below the pins. `scene` is `{ camera, size, colors, tiles, gridOrigin, site, cones }`. */
export function drawMap(canvas, scene) {
  "worklet";
  const fadeProgress = (scene.camera.zoom - TILE_FADE_START_ZOOM) / (TILE_FADE_END_ZOOM - TILE_FADE_START_ZOOM);
  const gridOpacity = scene.tiles.length > 0 ? clampNumber(fadeProgress, 0, 1) : 1;
  if (gridOpacity < 1) {
    fillView(canvas, scene.colors.water, 1);
    for (const tile of scene.tiles) drawTile(canvas, tile, scene);
  }
  if (gridOpacity > 0) drawGrid(canvas, gridOpacity, scene);
  if (scene.site) drawSite(canvas, scene);
  drawCones(canvas, scene);
}
