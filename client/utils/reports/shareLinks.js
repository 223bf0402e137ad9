import { formatShortDate } from "../dates";
import { formatCount, joinDetails } from "../text";

export function formatLinkTitle({ kind, reportTitle, photoCount }) {
  if (kind === "report") return reportTitle;
  return kind === "project" ? "All photos" : formatCount(photoCount, "selected photo");
}

/** The name of a shared link or file. It includes the project, because a recipient can have several. */
export const formatShareTitle = (title, project) => `${title} - ${project.name}`;

export const formatLinkDetails = ({ expiresAt, creatorName }) =>
  joinDetails(expiresAt ? `Expires ${formatShortDate(expiresAt)}` : "No expiry", creatorName);
