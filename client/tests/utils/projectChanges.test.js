import { getProjectChanges, toProjectFormValues } from "../../utils/projects/projectChanges";

const initialValues = toProjectFormValues({
  name: "Alder Street",
  address: null,
  radiusM: 300,
  centerLat: 0,
  centerLng: -122.6764812,
});

test("only edited values become changes", () => {
  expect(getProjectChanges(initialValues, { ...initialValues, radius: "1,200 m" })).toEqual({ radiusM: 1200 });
});

test("clearing the center clears both coordinates", () => {
  expect(getProjectChanges(initialValues, { ...initialValues, center: "" })).toEqual({
    centerLat: null,
    centerLng: null,
  });
});
