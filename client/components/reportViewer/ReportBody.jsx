import { View } from "react-native";

import { GenerationProgress } from "./GenerationProgress";
import { ReportPages } from "./ReportPages";
import { ReportShareBar } from "./ReportShareBar";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";

const TEXTS_BY_STATUS = {
  draft: {
    icon: "document-outline",
    title: "No PDF yet",
    message: "This report is saved, but its PDF hasn’t been generated.",
    outdatedPdfMessage: "This PDF is out of date.",
    actionProps: { label: "Generate PDF", icon: "document-text" },
  },
  failed: {
    icon: "alert-circle-outline",
    title: "Couldn’t generate the PDF",
    message: "The report is saved, and this didn’t count toward the plan’s reports.",
    outdatedPdfMessage: "The new PDF failed. This is the previous one.",
    actionProps: { label: "Retry", icon: "refresh" },
  },
};

/** The Report Viewer below its header: the pages and the ways to share them, or why there are none. */
export function ReportBody({ project, report, isRequesting, onGenerate }) {
  if (report.status === "generating" || isRequesting) {
    // Until the request is accepted, `report` has the count of its previous PDF.
    const renderedItemCount = isRequesting ? 0 : report.renderedItemCount;
    return <GenerationProgress itemCount={report.itemCount} renderedItemCount={renderedItemCount} />;
  }

  const { outdatedPdfMessage, actionProps, ...emptyStateProps } = TEXTS_BY_STATUS[report.status] ?? {};
  const action = report.canManage ? { ...actionProps, onPress: onGenerate } : undefined;
  if (!report.pdf) return <EmptyState {...emptyStateProps} action={action} />;
  return (
    <>
      {outdatedPdfMessage && (
        <View className="px-4 pb-2">
          <Banner tone="warning" message={outdatedPdfMessage} action={action} />
        </View>
      )}
      <View className="flex-1 overflow-hidden">
        <ReportPages report={report} />
      </View>
      <ReportShareBar project={project} report={report} />
    </>
  );
}
