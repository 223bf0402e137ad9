import { useMutation, useQuery } from "@tanstack/react-query";

import { useIsScreenActive } from "../useDeviceState";
import { DRIVES_KEY_SEGMENT, invalidateDriveQueries } from "./useDrives";
import { createDriveLink, deleteDriveLink, listDriveLinks, setDriveLinkEnabled } from "../../api/drives";
import { getProjectKey } from "../../api/queryKeys";
import { isLinkSyncing } from "../../utils/drives/driveLinkStatus";
import { getErrorMessage } from "../../utils/errorMessages";
import { hasPermission } from "../../utils/permissions";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

/**
 * Polls while the screen is visible and files are pending. The server publishes no live event for progress, because
 * that would make every member refetch the whole project.
 */
export function useDriveLinks(project, { pollIntervalMs = 10_000 } = {}) {
  const { http } = useUserServices();
  const isScreenActive = useIsScreenActive();
  return useQuery({
    queryKey: getProjectKey(project.id, DRIVES_KEY_SEGMENT),
    queryFn: () => listDriveLinks(http, project.id),
    enabled: hasPermission(project, "manageSync") && !project.isPending,
    refetchInterval: ({ state }) => isScreenActive && state.data?.some(isLinkSyncing) && pollIntervalMs,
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
