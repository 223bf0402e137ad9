import { addDateToRange, formatDateRange, listCalendarWeeks, listDatePresets } from "../../utils/gallery/dateRanges";

const SUNDAY_31_MARCH = new Date(2024, 2, 31);

test.each([
  ["Yesterday", "2024-03-30", "2024-03-30"],
  ["Last 7 days", "2024-03-25", "2024-03-31"],
  ["Last week", "2024-03-18", "2024-03-24"],
  ["Last month", "2024-02-01", "2024-02-29"],
])("on Sunday 31 March 2024, %s is %s to %s", (label, startDate, endDate) => {
  expect(listDatePresets(SUNDAY_31_MARCH)).toContainEqual({ label, range: { startDate, endDate } });
});

test("a second date before the first becomes the start", () => {
  expect(addDateToRange({ startDate: "2024-03-09" }, "2024-03-03")).toEqual({
    startDate: "2024-03-03",
    endDate: "2024-03-09",
  });
});

test("a third date starts a new range", () => {
  expect(addDateToRange({ startDate: "2024-03-03", endDate: "2024-03-09" }, "2024-03-05")).toEqual({
    startDate: "2024-03-05",
  });
});

test.each([
  ["2024-06-03", "2024-06-03", "3 Jun 2024"],
  ["2024-06-03", "2024-06-09", "3–9 Jun 2024"],
  ["2023-12-28", "2024-01-03", "28 Dec 2023 – 3 Jan 2024"],
])("%s to %s reads %s", (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});

test("a month that starts on a Sunday has its first day in the last column", () => {
  const weeks = listCalendarWeeks(new Date(2024, 8, 15)).map((days) => days.map((day) => day?.getDate() ?? null));

  expect(weeks[0]).toEqual([null, null, null, null, null, null, 1]);
  expect(weeks[5]).toEqual([30, null, null, null, null, null, null]);
});
