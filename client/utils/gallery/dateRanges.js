import {
  eachDayOfInterval,
  eachWeekOfInterval,
  endOfISOWeek,
  endOfMonth,
  format,
  isSameMonth,
  startOfISOWeek,
  startOfMonth,
  subDays,
  subMonths,
  subWeeks,
} from "date-fns";

import { formatShortDate } from "../dates";

// A date range is { startDate, endDate }: ISO dates, both inclusive. A week is Monday to Sunday, as in search.

export const formatIsoDate = (date) => format(date, "yyyy-MM-dd");

export function listDatePresets(today = new Date()) {
  const [yesterday, lastWeek, lastMonth] = [subDays(today, 1), subWeeks(today, 1), subMonths(today, 1)];
  return [
    ["Today", today, today],
    ["Yesterday", yesterday, yesterday],
    ["Last 7 days", subDays(today, 6), today],
    ["Last week", startOfISOWeek(lastWeek), endOfISOWeek(lastWeek)],
    ["Last 30 days", subDays(today, 29), today],
    ["Last month", startOfMonth(lastMonth), endOfMonth(lastMonth)],
  ].map(([label, start, end]) => ({ label, range: { startDate: formatIsoDate(start), endDate: formatIsoDate(end) } }));
}

export const findDatePreset = ({ startDate, endDate }) =>
  listDatePresets().find(({ range }) => range.startDate === startDate && range.endDate === endDate);

/** "8 Jan", "3–9 Jun" or "28 Dec 2026 – 3 Jan". */
export function formatDateRange({ startDate, endDate }) {
  const endText = formatShortDate(endDate);
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${Number(startDate.slice(8))}–${endText}`;
  return `${formatShortDate(startDate)} – ${endText}`;
}

/** The first date starts a range, and the second completes it, in either order. */
export function addDateToRange({ startDate, endDate }, date) {
  if (!startDate || endDate) return { startDate: date };
  return date < startDate ? { startDate: date, endDate: startDate } : { startDate, endDate: date };
}

/** The weeks of the month that has `monthDate`, each as seven dates. Days of other months are null. */
export function listCalendarWeeks(monthDate) {
  const mondays = eachWeekOfInterval(
    { start: startOfMonth(monthDate), end: endOfMonth(monthDate) },
    { weekStartsOn: 1 },
  );
  return mondays.map((monday) =>
    eachDayOfInterval({ start: monday, end: endOfISOWeek(monday) }).map((day) =>
      isSameMonth(day, monthDate) ? day : null,
    ),
  );
}
