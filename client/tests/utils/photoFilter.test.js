import { matchesFilter, updateFilter } from "../../utils/gallery/photoFilter";

const PHOTO = { localDate: "2026-09-11", uploaderId: "maria", tags: ["Roof", "Unit 12"], lat: null, lng: null };

test.each([
  [{ startDate: "2026-09-11", endDate: "2026-09-11" }, true],
  [{ startDate: "2026-09-01", endDate: "2026-09-10" }, false],
  [{ startDate: "2026-09-12", endDate: "2026-09-30" }, false],
  [{ uploaderIds: ["dan", "maria"] }, true],
  [{ uploaderIds: ["dan"] }, false],
  [{ tags: ["roof", "unit 12"] }, true],
  [{ tags: ["roof", "drywall"] }, false],
  [{ hasLocation: false }, true],
])("matchesFilter with %j returns %s", (filter, expected) => {
  expect(matchesFilter(PHOTO, filter)).toBe(expected);
});

test("updateFilter removes the fields that select nothing", () => {
  const filter = { startDate: "2026-09-11", tags: ["roof"] };

  expect(updateFilter(filter, { startDate: undefined, tags: [] })).toStrictEqual({});
});
