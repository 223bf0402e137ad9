import { ReportBody } from "./ReportBody";
import { ReportMenu } from "./ReportMenu";
import { ReportPageSkeleton } from "./ReportPages";
import { useGenerateReport } from "../../hooks/reports/useGenerateReport";
import { useReport } from "../../hooks/reports/useReports";
import { formatBytes } from "../../utils/byteSizes";
import { hasPermission } from "../../utils/permissions";
import { formatCount, joinDetails } from "../../utils/text";
import { OfflineBanner } from "../app/OfflineBanner";
import { ScreenHeader } from "../app/ScreenHeader";
import { QueryFallback } from "../ui/QueryFallback";

const formatSubtitle = ({ pdf, authorName }) =>
  joinDetails(pdf && formatCount(pdf.pageCount, "page"), pdf && formatBytes(pdf.sizeBytes), authorName);

function LoadedReport({ project, report }) {
  const { mutate: generateReport, isPending } = useGenerateReport(report);
  const isGenerating = isPending || report.status === "generating";
  const handleGenerate = () => generateReport();

  return (
    <>
      <ScreenHeader title={report.title} subtitle={isGenerating ? report.authorName : formatSubtitle(report)}>
        {hasPermission(project, "buildReports") && <ReportMenu report={report} onGenerate={handleGenerate} />}
      </ScreenHeader>
      <OfflineBanner message="You’re offline. Sharing needs signal." />
      <ReportBody project={project} report={report} isRequesting={isPending} onGenerate={handleGenerate} />
    </>
  );
}

export function ReportViewer({ project, reportId }) {
  const query = useReport(project.id, reportId);

  if (query.data && query.error?.status !== 404) return <LoadedReport project={project} report={query.data} />;
  return (
    <>
      <ScreenHeader title="Report" />
      <QueryFallback query={query} subject="this report" skeleton={<ReportPageSkeleton />} />
    </>
  );
}
