import { parseCoordinates } from "../../utils/projects/coordinates";
import { EMPTY_PROJECT_FORM, projectFormSchema, toProjectFields } from "../../utils/projects/projectForm";

test.each([
  "45.5, -122.6",
  "45.5,-122.6",
  " (45.5 −122.6) ",
  "45,5; -122,6",
  "45,5, -122,6",
  "45.5° N, 122.6° W",
  "n45.5 w122.6",
  "122.6W 45.5N",
  "45°30′00″N 122°36′00″W",
  "45° 30' N, 122° 36' W",
])("%s is a position", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 45.5, lng: -122.6 });
});

test.each(["", "45.5", "45,52", "-122.6, 45.5", "45N 46S", "45°75′N 122°W", "418 Alder St"])(
  "%j is not a position",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test.each([
  ["", 300],
  [" 150 m", 150],
  ["1,200", 1200],
  ["1 200 metres", 1200],
])("the radius %j is %i m", (radius, expectedRadiusM) => {
  expect(toProjectFields({ ...EMPTY_PROJECT_FORM, radius }).radiusM).toBe(expectedRadiusM);
});

test.each(["5", "12,5", "300 ft", "-300"])("the radius %j is refused", async (radius) => {
  await expect(projectFormSchema.validateAt("radius", { radius })).rejects.toThrow("Enter whole metres");
});
