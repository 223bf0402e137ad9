import { millisecondsInDay } from "date-fns/constants";

import { formatCount } from "../text";

/** "30 days left" right after the deletion, and "Less than a day left" at the end. */
export function formatTimeLeft(expiresAt, nowMs = Date.now()) {
  const dayCount = (Date.parse(expiresAt) - nowMs) / millisecondsInDay;
  return dayCount < 1 ? "Less than a day left" : `${formatCount(Math.round(dayCount), "day")} left`;
}
