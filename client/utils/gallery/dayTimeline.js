import { format, isToday, isYesterday, parseISO } from "date-fns";

import { formatDayLabel, formatShortDate, getLocalTime } from "../dates";

const MAX_ENTRY_GAP_MS = 15 * 60_000;
// An entry is one item of a virtualized list, so its size is bounded.
const MAX_ENTRY_PHOTO_COUNT = 12;

/** "Today, Fri 8 Jan" or "Wed 6 Jan". */
export function formatDayTitle(localDate) {
  const date = parseISO(localDate);
  const label = formatDayLabel(localDate);
  return isToday(date) || isYesterday(date) ? `${label}, ${format(date, "EEE")} ${formatShortDate(localDate)}` : label;
}

/** The times in two stamps, "07:05–09:41", or one time when they are equal. */
export function formatTimeSpan(firstCapturedAt, lastCapturedAt) {
  return [...new Set([firstCapturedAt, lastCapturedAt].map(getLocalTime))].join("–");
}

function canExtendEntry(entryPhotos, photo) {
  const previousPhoto = entryPhotos.at(-1);
  return (
    entryPhotos.length < MAX_ENTRY_PHOTO_COUNT &&
    photo.uploaderId === previousPhoto.uploaderId &&
    (photo.caption ?? "") === (previousPhoto.caption ?? "") &&
    JSON.stringify(photo.tags) === JSON.stringify(previousPhoto.tags) &&
    Date.parse(photo.capturedAt) - Date.parse(previousPhoto.capturedAt) <= MAX_ENTRY_GAP_MS
  );
}

/** Splits `photos`, which are in capture order, into runs by one person with the same caption and tags. */
export function groupTimelineEntries(photos) {
  const entries = [];
  for (const photo of photos) {
    const lastEntry = entries.at(-1);
    if (lastEntry && canExtendEntry(lastEntry, photo)) lastEntry.push(photo);
    else entries.push([photo]);
  }
  return entries;
}
