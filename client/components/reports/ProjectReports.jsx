import { useRouter } from "expo-router";
import { FlatList, View } from "react-native";

import { DraftCard } from "./DraftCard";
import { ReportCard } from "./ReportCard";
import { ReportsToolbar } from "./ReportsToolbar";
import { useEntitlements } from "../../hooks/plans/useEntitlements";
import { useReportDrafts } from "../../hooks/reports/useReportDrafts";
import { useReports } from "../../hooks/reports/useReports";
import { usePagedItems } from "../../hooks/usePagedItems";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { hasPermission } from "../../utils/permissions";
import { LockedFeature } from "../plans/LockedFeature";
import { EmptyState } from "../ui/EmptyState";
import { ListSkeleton } from "../ui/ListSkeleton";
import { PagedListFooter } from "../ui/PagedListFooter";
import { QueryFallback } from "../ui/QueryFallback";

function ReportList({ query, drafts, reports, onEndReached }) {
  const router = useRouter();
  const refreshProps = usePullToRefresh(query.refetch);

  const renderItem = ({ item: { draft, report } }) => (
    <View className="w-full max-w-content self-center px-4 pb-3">
      {draft ? (
        <DraftCard draft={draft} onPress={() => router.navigate(`/report-drafts/${draft.id}`)} />
      ) : (
        <ReportCard report={report} />
      )}
    </View>
  );

  return (
    <FlatList
      data={[...drafts.map((draft) => ({ draft })), ...reports.map((report) => ({ report }))]}
      renderItem={renderItem}
      keyExtractor={({ draft, report }) => (draft ? `draft/${draft.id}` : report.id)}
      ListFooterComponent={<PagedListFooter query={query} errorMessage="Some reports couldn’t be loaded." />}
      windowSize={5}
      onEndReached={onEndReached}
      {...refreshProps}
    />
  );
}

function EmptyReportList({ project, query, canBuild }) {
  if (!query.data && !project.isPending) {
    return <QueryFallback query={query} subject="the reports" skeleton={<ListSkeleton label="Loading reports" />} />;
  }
  const message = canBuild
    ? "Turn photos into a PDF with your logo, and send it to a client or an inspector as a link."
    : "Reports that the team generates will show up here.";
  return <EmptyState icon="document-text-outline" title="No reports yet" message={message} />;
}

/** The Reports sub-tab: this phone's drafts, then the project's reports. */
export function ProjectReports({ project }) {
  const query = useReports(project);
  const { items, loadNextPage } = usePagedItems(query);
  const storedDrafts = useReportDrafts(project.id);
  const isLocked = useEntitlements(project.id).data?.hasReports === false;
  const canBuild = hasPermission(project, "buildReports");
  const drafts = canBuild ? storedDrafts : [];
  // A submission that the plan refused leaves a report without a PDF, and only its draft is listed.
  const reports = items.filter((report) => report.pdf || !drafts.some((draft) => draft.id === report.id));
  const isEmpty = drafts.length + reports.length === 0;

  if (isEmpty && query.data && canBuild && isLocked) return <LockedFeature reason="reports_not_included" />;
  return (
    <>
      {canBuild ? <ReportsToolbar project={project} /> : <View className="h-4" />}
      {isEmpty ? (
        <EmptyReportList project={project} query={query} canBuild={canBuild} />
      ) : (
        <ReportList query={query} drafts={drafts} reports={reports} onEndReached={loadNextPage} />
      )}
    </>
  );
}
