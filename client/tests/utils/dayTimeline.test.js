import { formatTimeSpan, groupTimelineEntries } from "../../utils/gallery/dayTimeline";

const createPhoto = (time, fields) => ({
  capturedAt: `2026-11-23T${time}:00-08:00`,
  uploaderId: "maria",
  caption: null,
  tags: ["framing"],
  ...fields,
});
const getEntrySizes = (photos) => groupTimelineEntries(photos).map((entry) => entry.length);

test("photos that follow each other within 15 minutes share an entry", () => {
  expect(getEntrySizes(["08:00", "08:15", "08:30", "08:46"].map((time) => createPhoto(time)))).toEqual([3, 1]);
});

test.each([{ uploaderId: "dan" }, { caption: "Header" }, { tags: [] }])("a change of %j starts an entry", (fields) => {
  expect(getEntrySizes([createPhoto("08:00"), createPhoto("08:01", fields)])).toEqual([1, 1]);
});

test("an entry has at most 12 photos", () => {
  expect(getEntrySizes(Array.from({ length: 25 }, () => createPhoto("08:00")))).toEqual([12, 12, 1]);
});

test("a time span shows the times in the stamps, whatever their offsets", () => {
  expect(formatTimeSpan("2026-11-01T01:50:00-04:00", "2026-11-01T16:09:00-05:00")).toBe("01:50–16:09");
});

test("a time span within one minute is one time", () => {
  expect(formatTimeSpan("2026-11-01T08:00:05Z", "2026-11-01T08:00:40Z")).toBe("08:00");
});
