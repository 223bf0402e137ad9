import { useAdapters } from "../../hooks/useAdapters";
import { useReportPages } from "../../hooks/useReports";
import { useThemeColors } from "../../hooks/useTheme";
import { buildReportPagesHtml } from "../../utils/reportPagesHtml";
import { QueryFallback } from "../ui/QueryFallback";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

export function ReportPageSkeleton() {
  return (
    <Skeleton label="Loading the report" className="w-full max-w-content self-center p-3">
      <SkeletonBlock className="aspect-[3/4] w-full" />
    </Skeleton>
  );
}

/** The pages of the report's PDF. The server sends them as images, because Android's WebView cannot display a PDF. */
export function ReportPages({ report }) {
  const { HtmlView } = useAdapters().webView;
  const backgroundColor = useThemeColors().border;
  const query = useReportPages(report);

  if (!query.data) return <QueryFallback query={query} subject="the pages" skeleton={<ReportPageSkeleton />} />;
  return (
    <HtmlView
      label="Report pages"
      html={buildReportPagesHtml(query.data, backgroundColor)}
      backgroundColor={backgroundColor}
    />
  );
}
