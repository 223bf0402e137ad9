import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";

import { getProjectKey } from "../../api/queryKeys";
import { deleteReport, getReport, getReportBranding, listReportPages, listReports } from "../../api/reports";
import { useUserServices } from "../useSession";

const PROGRESS_POLL_INTERVAL_MS = 600;
// The token in the URL of a page image expires after 12 hours.
const PAGE_URL_REFRESH_INTERVAL_MS = 11 * 60 * 60 * 1000;

/** Everything about a project's reports and links is below this key. */
export const getReportsKey = (projectId, ...segments) => getProjectKey(projectId, "reports", ...segments);

export function useReports(project) {
  const { http } = useUserServices();
  return useInfiniteQuery({
    queryKey: getReportsKey(project.id, "list"),
    queryFn: ({ pageParam: cursor }) => listReports(http, project.id, { cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: !project.isPending,
  });
}

export function useReport(projectId, reportId) {
  const { http } = useUserServices();
  return useQuery({
    queryKey: getReportsKey(projectId, reportId),
    queryFn: () => getReport(http, reportId),
    refetchInterval: ({ state }) =>
      state.data?.status === "generating" && state.error?.status !== 404 && PROGRESS_POLL_INTERVAL_MS,
  });
}

export function useReportPages({ id, projectId, pdf }) {
  const { http } = useUserServices();
  return useQuery({
    queryKey: getReportsKey(projectId, "pages", pdf.id),
    queryFn: () => listReportPages(http, id),
    // Each response has new image URLs, so a refetch reloads the pages that the user is reading.
    staleTime: "static",
    refetchInterval: PAGE_URL_REFRESH_INTERVAL_MS,
    refetchIntervalInBackground: true,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useReportBranding(projectId, { isEnabled }) {
  const { http } = useUserServices();
  return useQuery({
    queryKey: getReportsKey(projectId, "branding"),
    queryFn: () => getReportBranding(http, projectId),
    staleTime: 0,
    enabled: isEnabled,
  });
}

/** Returns a function that caches a report which the server has just returned. */
export function useCacheReport() {
  const { queryClient } = useUserServices();
  return (report) => {
    queryClient.setQueryData(getReportsKey(report.projectId, report.id), report);
    queryClient.invalidateQueries({ queryKey: getReportsKey(report.projectId, "list") });
  };
}

export function useDeleteReport(report) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => deleteReport(http, report.id),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: getReportsKey(report.projectId) });
    },
  });
}
