import { getDefaultPageSize } from "../../utils/reports/reportForms";
import { appendPhotos } from "../../utils/reports/reportItems";
import { buildReportPagesHtml } from "../../utils/reports/reportPagesHtml";

const createPhoto = (id, fields) => ({
  id,
  versionId: id,
  capturedAt: "2026-11-23T09:41:00-08:00",
  tags: [],
  ...fields,
});
const createItem = (caption) => appendPhotos([], [createPhoto("a", { caption })]).items[0];

test("a caption becomes the title", () => {
  expect(createItem("Footing forms")).toMatchObject({ title: "Footing forms", description: "" });
});

test("the tags of a photo without a caption become the title", () => {
  const { items } = appendPhotos([], [createPhoto("a", { caption: null, tags: ["Unit 4B", "rough-in"] })]);

  expect(items[0].title).toBe("Unit 4B, rough-in");
});

test("the later lines of a caption become the description", () => {
  expect(createItem("Footing forms\nNorth wall")).toMatchObject({ title: "Footing forms", description: "North wall" });
});

test("a caption that is too long for a title is kept whole in the description", () => {
  const caption = "rebar ".repeat(30).trim();

  expect(createItem(caption)).toMatchObject({ title: `${"rebar ".repeat(19).trim()}…`, description: caption });
});

test("shortening a title does not split a surrogate pair", () => {
  expect(createItem("🧱".repeat(70)).title).toBe(`${"🧱".repeat(59)}…`);
});

test("photos are appended in the order that they were taken", () => {
  const photos = [
    createPhoto("later", { capturedAt: "2026-11-01T01:10:00-05:00" }),
    createPhoto("earlier", { capturedAt: "2026-11-01T01:50:00-04:00" }),
  ];

  expect(appendPhotos([], photos).items.map((item) => item.photoId)).toEqual(["earlier", "later"]);
});

test("a version that is already in the report is not added again", () => {
  const { items } = appendPhotos([createItem()], [createPhoto("a"), createPhoto("a", { versionId: "markup" })]);

  expect(items.map((item) => item.versionId)).toEqual(["a", "markup"]);
});

test("photos beyond the limit of 200 are counted as overflow", () => {
  const photos = Array.from({ length: 203 }, (_, index) => createPhoto(String(index)));

  const { items, overflowCount } = appendPhotos([], photos);

  expect([items.length, overflowCount]).toEqual([200, 3]);
});

test.each([
  ["en-US", "letter"],
  ["fr-CA", "letter"],
  ["ca-ES", "a4"],
  ["en-GB", "a4"],
])("the default page size of %s is %s", (locale, expectedPageSize) => {
  expect(getDefaultPageSize(locale)).toBe(expectedPageSize);
});

test("a page's text is escaped in the viewer's document", () => {
  const html = buildReportPagesHtml([{ imageUrl: "/1", widthPt: 612, heightPt: 792, text: '5" <grid B>' }]);

  expect(html).toContain('alt="5&#34; &#60;grid B&#62;"');
});
