import { getPreciseDistance } from "geolib";

import { interpolateCamera, MAX_ZOOM, zoomCamera } from "../../adapters/map/camera";
import { createClusterIndex, listCones, listPins } from "../../adapters/map/clusters";
import { getInitialCamera, getOverviewCamera } from "../../adapters/map/framing";
import { getViewBounds, toPosition, toViewPoint } from "../../adapters/map/projection";
import { getScale } from "../../adapters/map/scale";

const SIZE = { width: 390, height: 520 };
const PIN_SIZE = 52;
const SITE = { lat: 45.52306, lng: -122.67648, radiusM: 300 };
const DISTANT_POINT = { lat: 40.7, lng: -74 };

const createCamera = (zoom, coordinates = SITE) => ({ ...toPosition(coordinates), zoom });

function isInView(coordinates, camera) {
  const { x, y } = toViewPoint(toPosition(coordinates), camera, SIZE);
  return x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height;
}

/** 100 by 100 points, about 4 m apart. */
function createPointGrid() {
  return Array.from({ length: 10_000 }, (_, index) => ({
    id: String(index),
    lat: SITE.lat + (Math.floor(index / 100) - 50) * 0.00004,
    lng: SITE.lng + ((index % 100) - 50) * 0.00005,
    count: 1,
    priority: index,
    headingDeg: 0,
  }));
}

test("a zoom keeps the ground between the fingers in place", () => {
  const position = toPosition({ lat: 45.524, lng: -122.675 });
  const { x, y } = toViewPoint(position, createCamera(16), SIZE);

  const camera = zoomCamera(createCamera(16), 10, x - SIZE.width / 2, y - SIZE.height / 2);

  expect(camera.zoom).toBe(MAX_ZOOM);
  expect(toViewPoint(position, camera, SIZE)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test.each([0.1, 0.5, 0.9])("the destination of a long zoom is in view at progress %d", (progress) => {
  const from = getOverviewCamera({ points: [DISTANT_POINT], site: SITE }, SIZE);

  expect(isInView(SITE, interpolateCamera(from, createCamera(18), progress))).toBe(true);
});

test.each([0, 45.5, -70])("the scale bar is within 1%% of the geodesic distance at latitude %d", (lat) => {
  const camera = createCamera(15.3, { lat, lng: 10 });
  const { distanceM, width } = getScale(camera);
  const { west, east } = getViewBounds(camera, { width, height: 0 });

  const actualDistanceM = getPreciseDistance({ lat, lng: west }, { lat, lng: east }, 0.01);

  expect(Math.abs(actualDistanceM / distanceM - 1)).toBeLessThan(0.01);
});

test("the first view stays on a site that has a point", () => {
  expect(getInitialCamera({ points: [SITE, DISTANT_POINT], site: SITE }, SIZE).zoom).toBeGreaterThan(15);
});

test("the first view includes the points when none is on the site", () => {
  expect(isInView(DISTANT_POINT, getInitialCamera({ points: [DISTANT_POINT], site: SITE }, SIZE))).toBe(true);
});

describe("10,000 points", () => {
  const clusterIndex = createClusterIndex(createPointGrid());
  const listVisiblePins = (zoom) => listPins(clusterIndex, getViewBounds(createCamera(zoom), SIZE), zoom);

  test("no zoom shows more pins than fit side by side in the view", () => {
    const pinCounts = Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => listVisiblePins(zoom).length);

    expect(Math.max(...pinCounts)).toBeLessThanOrEqual((SIZE.width * SIZE.height) / PIN_SIZE ** 2);
  });

  test("the pins count every point once", () => {
    expect(listVisiblePins(16).reduce((sum, pin) => sum + pin.count, 0)).toBe(10_000);
  });

  test("a cluster shows the point with the highest priority, without a cone", () => {
    const pins = listVisiblePins(5);

    expect(pins).toMatchObject([{ count: 10_000, point: { id: "9999" } }]);
    expect(listCones(pins)).toEqual([]);
  });
});
