import { ReportRow } from "./ReportRow";
import { useItemUploadCounts } from "../../hooks/reports/useReportDrafts";
import { formatRelativeTime } from "../../utils/dates";
import { formatCount, joinDetails } from "../../utils/text";

export function DraftCard({ draft, onPress }) {
  const { pendingCount } = useItemUploadCounts(draft.items);
  const badges = [{ label: draft.isEdit ? "Unfinished edit" : "Draft", icon: "pencil", tone: "accent" }];
  if (pendingCount > 0) badges.push({ label: `${pendingCount} pending`, icon: "time", tone: "warning" });

  return (
    <ReportRow
      title={draft.title.trim() || "Untitled report"}
      cover={draft.items[0]}
      byline={joinDetails(formatRelativeTime(draft.updatedAt), "On this phone")}
      summary={formatCount(draft.items.length, "photo")}
      badges={badges}
      onPress={onPress}
    />
  );
}
