import { differenceInMinutes, format, isThisYear, isToday, isYesterday, parseISO } from "date-fns";

// A capture time is an ISO 8601 string with the phone's offset: 2027-01-08T09:41:07.250-08:00. Its date and time are
// read from the string, so that every viewer sees the values in the stamp, whatever their own time zone.

export const formatCapturedAt = (date) => format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
export const getLocalDate = (capturedAt) => capturedAt.slice(0, 10);
export const getLocalTime = (capturedAt) => capturedAt.slice(11, 16);
export const getUtcOffset = (capturedAt) => (capturedAt.endsWith("Z") ? "+00:00" : capturedAt.slice(-6));

/** "8 Jan", with the year when it is not the current one. */
export function formatShortDate(isoDate) {
  const date = parseISO(isoDate);
  return format(date, isThisYear(date) ? "d MMM" : "d MMM yyyy");
}

/** "Today", "Yesterday" or "Wed 6 Jan". */
export function formatDayLabel(localDate) {
  const date = parseISO(localDate);
  if (isToday(date)) return "Today";
  if (isYesterday(date)) return "Yesterday";
  return `${format(date, "EEE")} ${formatShortDate(localDate)}`;
}

/** "09:41" today and "6 Jan, 09:41" on other days, in the viewer's time zone. */
export function formatTimestamp(isoTimestamp) {
  const date = parseISO(isoTimestamp);
  const time = format(date, "HH:mm");
  return isToday(date) ? time : `${formatShortDate(isoTimestamp)}, ${time}`;
}

/** "Just now", "4 min ago", "1 h ago", "Yesterday" or "22 Dec". */
export function formatRelativeTime(isoTimestamp) {
  const date = parseISO(isoTimestamp);
  const minuteCount = differenceInMinutes(new Date(), date);
  if (minuteCount < 1) return "Just now";
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (isToday(date)) return `${Math.floor(minuteCount / 60)} h ago`;
  return isYesterday(date) ? "Yesterday" : formatShortDate(isoTimestamp);
}
