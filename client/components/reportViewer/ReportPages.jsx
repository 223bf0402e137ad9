import { View } from "react-native";

import { useReportPages } from "../../hooks/reports/useReports";
import { useAdapters } from "../../hooks/useAdapters";
import { buildReportPagesHtml } from "../../utils/reports/reportPagesHtml";
import { QueryFallback } from "../ui/QueryFallback";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

export function ReportPageSkeleton() {
  return (
    <Skeleton label="Loading the report" className="w-full max-w-[844px] self-center p-3">
      <SkeletonBlock className="aspect-[3/4] w-full" />
    </Skeleton>
  );
}

/** The pages of the report's PDF. The server sends them as images, because Android's WebView cannot display a PDF. */
export function ReportPages({ report }) {
  const { HtmlView } = useAdapters().webView;
  const query = useReportPages(report);

  if (!query.data) return <QueryFallback query={query} subject="the pages" skeleton={<ReportPageSkeleton />} />;
  return (
    <View className="flex-1 bg-border">
      <HtmlView label="Report pages" html={buildReportPagesHtml(query.data)} />
    </View>
  );
}
