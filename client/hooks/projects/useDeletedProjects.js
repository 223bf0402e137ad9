import { useMutation, useQuery } from "@tanstack/react-query";

import { listDeletedProjects, restoreProject } from "../../api/deletion";
import { usePlanLimitHandler } from "../plans/usePaywall";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

export function useDeletedProjects() {
  const { http } = useUserServices();
  return useQuery({ queryKey: ["deletedProjectList"], queryFn: () => listDeletedProjects(http), staleTime: 0 });
}

export function useRestoreProject(projectId) {
  const { http, queryClient } = useUserServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => restoreProject(http, projectId),
    onSuccess(project) {
      showToast({ message: `${project.name} is back, with its photos and members.` });
      return queryClient.invalidateQueries();
    },
    onError: usePlanLimitHandler(),
  });
}
