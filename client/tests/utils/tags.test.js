import { applyTagChanges, getCommonTags, parseTags } from "../../utils/photos/tags";

test.each([
  ["  Unit   12 ,drywall,, ", ["Unit 12", "drywall"]],
  ["Level 1, 2x4\nroof", ["Level 1", "2x4", "roof"]],
  ["3,000 psi", ["3,000 psi"]],
  ["#4 bar", ["#4 bar"]],
  ["e\u0301tage", ["étage"]],
])("the text %j has the tags %j", (text, expectedTags) => {
  expect(parseTags(text)).toEqual(expectedTags);
});

test("common tags ignore case", () => {
  expect(getCommonTags([{ tags: ["Roof", "north"] }, { tags: ["roof"] }])).toEqual(["Roof"]);
});

test("adding a tag that a photo has keeps its spelling", () => {
  expect(applyTagChanges(["Roof", "draft"], { addedTags: ["roof"], removedTags: ["Draft"] })).toEqual(["Roof"]);
});
