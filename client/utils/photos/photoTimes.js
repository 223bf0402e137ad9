import { formatDayLabel, formatShortDate, getLocalDate, getLocalTime, getUtcOffset } from "../dates";

/** "Today, 09:41" or "Wed 6 Jan, 09:41", as in the photo's stamp. */
export const formatCaptureLabel = ({ localDate, capturedAt }) =>
  `${formatDayLabel(localDate)}, ${getLocalTime(capturedAt)}`;

/** "8 Jan, 09:41 -08:00", in the offset of the ISO 8601 `timestamp`. */
export const formatOffsetTime = (timestamp) =>
  `${formatShortDate(getLocalDate(timestamp))}, ${getLocalTime(timestamp)} ${getUtcOffset(timestamp)}`;
