import { formatCount, formatNumber } from "../../utils/text";
import { Badge } from "../ui/Badge";

export function PendingCountBadge({ count }) {
  if (count === 0) return null;
  return (
    <Badge
      tone="warning"
      icon="time"
      label={formatNumber(count)}
      accessibilityLabel={`${formatCount(count, "photo")} not uploaded yet`}
    />
  );
}
