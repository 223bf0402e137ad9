import { formatShortDate } from "../dates";
import { formatCount, joinDetails } from "../text";

export function formatLinkTitle({ kind, reportTitle, photoCount }) {
  if (kind === "report") return reportTitle;
  return kind === "project" ? "All photos" : formatCount(photoCount, "selected photo");
}

export const formatLinkDetails = ({ expiresAt, creatorName }) =>
  joinDetails(expiresAt ? `Expires ${formatShortDate(expiresAt)}` : "No expiry", creatorName);
