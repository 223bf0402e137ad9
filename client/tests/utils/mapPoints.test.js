import fc from "fast-check";

import { buildMapPoints, SPOT_SIZE_DEG } from "../../utils/gallery/mapPoints";
import { matchesFilter } from "../../utils/gallery/photoFilter";

const EMPTY_MAP = { cells: [], cellSizeDeg: SPOT_SIZE_DEG };
const CELL = { row: 0, column: 0, lat: 0, lng: 0, photoCount: 2, photoId: "uploaded", capturedAt: "2026-11-01T09:00Z" };

const createPhoto = (fields) => ({ id: "pending", capturedAt: "2026-11-02T09:00Z", ...fields });

test("a pending photo joins the uploaded photos of its spot", () => {
  const points = buildMapPoints({ ...EMPTY_MAP, cells: [CELL] }, [createPhoto({ lat: 0, lng: 0 })]);

  expect(points).toMatchObject([{ count: 3, isArea: false, photo: { id: "pending" } }]);
});

test("a photo without a position has no point", () => {
  expect(buildMapPoints(EMPTY_MAP, [createPhoto({ lat: null, lng: null })])).toEqual([]);
});

test("a cell that is larger than a spot is an area", () => {
  expect(buildMapPoints({ cells: [CELL], cellSizeDeg: 1 }, [])).toMatchObject([{ isArea: true }]);
});

test("the bounds of a point select its photo", () => {
  const generateDegrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

  fc.assert(
    fc.property(generateDegrees(90), generateDegrees(180), (lat, lng) => {
      const photo = createPhoto({ lat, lng });

      expect(matchesFilter(photo, buildMapPoints(EMPTY_MAP, [photo])[0].bounds)).toBe(true);
    }),
    { seed: 1 },
  );
});
