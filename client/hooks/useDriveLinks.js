import { useMutation, useQuery } from "@tanstack/react-query";

import { DRIVES_KEY_SEGMENT, invalidateDriveQueries } from "./useDrives";
import { useUserServices } from "./useSession";
import { useToast } from "./useToast";
import { createDriveLink, deleteDriveLink, listDriveLinks, setDriveLinkEnabled } from "../api/drives";
import { getProjectKey } from "../api/queryKeys";
import { isLinkSyncing } from "../utils/driveLinkStatus";
import { getErrorMessage } from "../utils/errorMessages";
import { hasPermission } from "../utils/permissions";

// Errors arrive as live events. Progress is polled, because an event makes every member refetch the whole project.
const PROGRESS_INTERVAL_MS = 2000;

export function useDriveLinks(project, { shouldPollProgress = false } = {}) {
  const { http } = useUserServices();
  return useQuery({
    queryKey: getProjectKey(project.id, DRIVES_KEY_SEGMENT),
    queryFn: () => listDriveLinks(http, project.id),
    enabled: hasPermission(project, "manageSync") && !project.isPending,
    refetchInterval: ({ state }) => shouldPollProgress && state.data?.some(isLinkSyncing) && PROGRESS_INTERVAL_MS,
  });
}

export function useCreateDriveLink(projectId) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (destination) => createDriveLink(http, projectId, destination),
    onSuccess: () => invalidateDriveQueries(queryClient),
  });
}

/** `mutate(true)` on a link that is already on retries it. */
export function useSetDriveLinkEnabled(link) {
  const { http, queryClient } = useUserServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: (enabled) => setDriveLinkEnabled(http, link.id, enabled),
    onSuccess: () => invalidateDriveQueries(queryClient),
    onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
  });
}

export function useDeleteDriveLink(link) {
  const { http, queryClient } = useUserServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => deleteDriveLink(http, link.id),
    onSuccess() {
      showToast({ message: `${link.providerName} removed from this project` });
      invalidateDriveQueries(queryClient);
    },
  });
}
