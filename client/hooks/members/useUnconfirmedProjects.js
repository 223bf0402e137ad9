import { useMutation, useQuery } from "@tanstack/react-query";

import { confirmProject, listUnconfirmedProjects, rejectProject } from "../../api/unconfirmedProjects";
import { useRetryUploads } from "../uploads/useUploadActions";
import { useUserServices } from "../useSession";

/** The list is empty until the server has answered. */
export function useUnconfirmedProjects() {
  const { http } = useUserServices();
  return useQuery({ queryKey: ["unconfirmedProjects"], queryFn: () => listUnconfirmedProjects(http) }).data ?? [];
}

export function useConfirmProject(projectId) {
  const { http, queryClient } = useUserServices();
  const retryUploads = useRetryUploads();
  return useMutation({
    mutationFn: () => confirmProject(http, projectId),
    onSuccess() {
      // The server refused the project's pending uploads while it was unconfirmed.
      retryUploads();
      return queryClient.invalidateQueries();
    },
  });
}

export function useRejectProject(projectId) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => rejectProject(http, projectId),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
