import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useAdapters } from "./useAdapters";
import { useUserServices } from "./useSession";
import { createProject, listProjects } from "../api/projects";
import { PROJECT_LIST_KEY } from "../api/queryKeys";

export function useProjects({ select } = {}) {
  const { http } = useUserServices();
  return useQuery({ queryKey: PROJECT_LIST_KEY, queryFn: () => listProjects(http), select });
}

/** `data` is null when the user is not a member of the project. */
export function useProject(projectId) {
  return useProjects({ select: (projects) => projects.find((project) => project.id === projectId) ?? null });
}

export function useCreateProject() {
  const { crypto } = useAdapters();
  const { http, queryClient } = useUserServices();
  // Every attempt from one form has the same id, so a retry after a lost response creates no second project.
  const [id] = useState(crypto.generateUuid);

  return useMutation({
    mutationFn: (fields) => createProject(http, { id, ...fields }),
    onSuccess(project) {
      queryClient.setQueryData(PROJECT_LIST_KEY, (projects = []) => [
        project,
        ...projects.filter((item) => item.id !== id),
      ]);
      queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
    },
  });
}
