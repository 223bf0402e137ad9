import { isPast } from "date-fns";

import { formatShortDate } from "../dates";
import { formatCount } from "../text";

export const MEMBER_ERROR_MESSAGES = {
  already_member: "They’re already on this project.",
  membership_not_found: "They’re no longer on this project.",
  owner_protected: "They own this project, so their role changes only when they transfer it.",
  rate_limited: "That’s a lot of invitations in a short time. Try again later.",
};

export const getMemberName = (member) => member.displayName ?? member.email;

export function describeMember({ status, expiresAt, photoCount }) {
  if (status === "active") return photoCount > 0 ? formatCount(photoCount, "photo") : "No photos";
  return isPast(expiresAt) ? "Expired. Send it again." : `Expires ${formatShortDate(expiresAt)}`;
}
