import { useMutation, useQuery } from "@tanstack/react-query";

import { useAdapters } from "../useAdapters";
import { getReportsKey } from "./useReports";
import {
  createGalleryLink,
  listShareLinks,
  revokeGalleryLink,
  revokeReportLink,
  shareReport,
} from "../../api/shareLinks";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

export function useShareLinks(projectId) {
  const { http } = useUserServices();
  return useQuery({ queryKey: getReportsKey(projectId, "links"), queryFn: () => listShareLinks(http, projectId) });
}

/** `sendRequest` receives the HTTP client and the mutation's variables. */
function useLinkMutation(projectId, sendRequest) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (variables) => sendRequest(http, variables),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: getReportsKey(projectId) });
    },
  });
}

export const useShareReport = (report) => useLinkMutation(report.projectId, (http) => shareReport(http, report.id));

export const useCreateGalleryLink = (projectId) =>
  useLinkMutation(projectId, (http, body) => createGalleryLink(http, projectId, body));

export const useRevokeLink = (projectId) =>
  useLinkMutation(projectId, (http, { kind, id }) =>
    (kind === "report" ? revokeReportLink : revokeGalleryLink)(http, id),
  );

export function useCopyLink() {
  const { clipboard } = useAdapters();
  const showToast = useToast();
  return async (url) => {
    await clipboard.copyText(url);
    showToast({ message: "Link copied" });
  };
}
