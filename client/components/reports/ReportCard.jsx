import { useRouter } from "expo-router";

import { ReportRow } from "./ReportRow";
import { formatRelativeTime } from "../../utils/dates";
import { formatCount, joinDetails } from "../../utils/text";

const BADGES_BY_STATUS = {
  draft: { label: "Not generated", icon: "document-outline" },
  generating: { label: "Generating", icon: "time", tone: "warning" },
  failed: { label: "Failed", icon: "alert-circle", tone: "danger" },
};
const OUTDATED_BADGE = { label: "Outdated", icon: "refresh", tone: "warning" };
const SHARED_BADGE = { label: "Shared", icon: "link", tone: "success" };

export function ReportCard({ report }) {
  const router = useRouter();
  const statusBadge = report.status === "draft" && report.pdf ? OUTDATED_BADGE : BADGES_BY_STATUS[report.status];
  return (
    <ReportRow
      title={report.title}
      cover={report.cover}
      byline={joinDetails(formatRelativeTime(report.createdAt), report.authorName)}
      summary={formatCount(report.itemCount, "photo")}
      badges={[statusBadge, report.isShared && SHARED_BADGE].filter(Boolean)}
      onPress={() => router.navigate(`/reports/${report.projectId}/${report.id}`)}
    />
  );
}
