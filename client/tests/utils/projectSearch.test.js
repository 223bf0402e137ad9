import { findMatchingProjects } from "../../utils/projects/projectSearch";

const CAFE = { name: "O'Brien's Café", address: "90 Front Ave" };
const TOWER = { name: "Harbor Point Tower", address: null };

test.each([
  ["", [CAFE, TOWER]],
  ["  TOWER har ", [TOWER]],
  ["o’brien cafe", [CAFE]],
  ["Front Ave., 90", [CAFE]],
  ["harbor front", []],
  ["null", []],
])("findMatchingProjects(%j)", (searchText, expectedProjects) => {
  expect(findMatchingProjects([CAFE, TOWER], searchText)).toEqual(expectedProjects);
});
