import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { computeDestinationPoint } from "geolib";

import { drawMap } from "../../adapters/map/drawing";
import { getViewBounds, toPosition } from "../../adapters/map/projection";
import { listTiles } from "../../adapters/map/worldTiles";

const SIZE = { width: 200, height: 200 };
const SITE_CENTER = { lat: 45.52306, lng: -122.67648 };
// Only water has blue, and only the site and the cones have red.
const COLORS = {
  water: "blue",
  control: "lime",
  "input-border": "lime",
  accent: "red",
  "accent-strong": "red",
};

/** Returns a function that reads the pixel at an offset from the center of the view. */
function renderMap(coordinates, zoom, sceneFields) {
  const camera = { ...toPosition(coordinates), zoom };
  const tiles = listTiles(getViewBounds(camera, SIZE), zoom);
  const surface = Skia.Surface.Make(SIZE.width, SIZE.height);
  const canvas = surface.getCanvas();
  drawMap(canvas, {
    camera,
    size: SIZE,
    colors: COLORS,
    tiles,
    gridOrigin: camera,
    site: null,
    cones: [],
    ...sceneFields,
  });
  const pixels = canvas.readPixels(0, 0, { ...SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  surface.dispose();

  return (offsetX = 0, offsetY = 0) => {
    const index = 4 * ((SIZE.height / 2 + offsetY) * SIZE.width + SIZE.width / 2 + offsetX);
    return { red: pixels[index], blue: pixels[index + 2] };
  };
}

describe.each([2, 6])("at zoom %d", (zoom) => {
  test.each([
    ["the Sahara", 24, 10, false],
    ["Siberia", 67, 100, false],
    ["Chukotka, east of the antimeridian", 67, -177.5, false],
    ["Antarctica", -82, 60, false],
    ["the Pacific", 30, -150, true],
    ["the Norwegian Sea, at Chukotka's latitude", 67, 0, true],
    ["the Atlantic, at Fiji's latitude", -16.6, -20, true],
    ["the Caspian Sea", 38.5, 51.3, true],
  ])("%s at %d, %d has isWater=%s", (_name, lat, lng, isWater) => {
    expect(renderMap({ lat, lng }, zoom)().blue).toBe(isWater ? 255 : 0);
  });
});

test("the plot replaces the tiles at site zoom", () => {
  expect(renderMap({ lat: 30, lng: -150 }, 16)().blue).toBe(0);
});

test.each([
  [0, 0, -45],
  [90, 45, 0],
  [225, -32, 32],
])("the cone of heading %d covers offset %d, %d and not the opposite one", (headingDeg, offsetX, offsetY) => {
  const readPixel = renderMap(SITE_CENTER, 18, { cones: [{ position: toPosition(SITE_CENTER), headingDeg }] });

  expect(readPixel(offsetX, offsetY).red).toBeGreaterThan(50);
  expect(readPixel(-offsetX, -offsetY).red).toBe(0);
});

describe("300 m east of the center of a 300 m site", () => {
  function renderSiteEdge(zoom) {
    const { latitude: lat, longitude: lng } = computeDestinationPoint(SITE_CENTER, 300, 90, 6_378_137);
    return renderMap({ lat, lng }, zoom, { site: { position: toPosition(SITE_CENTER), radiusM: 300 } });
  }

  test.each([14, 22])("the tint ends at zoom %d", (zoom) => {
    const readPixel = renderSiteEdge(zoom);

    expect(readPixel(-4, 0).red).toBeGreaterThan(0);
    expect(readPixel(4, 0).red).toBe(0);
  });

  test("the outline is dashed at the closest zoom", () => {
    const readPixel = renderSiteEdge(22);

    const dashPixelCount = Array.from({ length: 200 }).filter((_, row) => readPixel(0, row - 100).red > 128).length;

    expect(dashPixelCount).toBeGreaterThan(80);
    expect(dashPixelCount).toBeLessThan(160);
  });
});
