import { Badge } from "../ui/Badge";

const PENDING_BADGE = { label: "Pending", icon: "time", tone: "warning" };
const BADGES_BY_STATE = {
  uploaded: { label: "Uploaded", icon: "cloud-done", tone: "success" },
  failed: { label: "Failed", icon: "alert-circle", tone: "danger" },
};

const getBadge = (state) => BADGES_BY_STATE[state] ?? PENDING_BADGE;

export const getUploadStateLabel = (state) => getBadge(state).label;

export function UploadBadge({ state, ...badgeProps }) {
  return <Badge {...getBadge(state)} {...badgeProps} />;
}
