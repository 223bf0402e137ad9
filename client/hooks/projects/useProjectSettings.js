import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";

import { leaveProject, transferOwnership } from "../../api/members";
import { deleteProject, updateProject } from "../../api/projects";
import { PROJECT_LIST_KEY } from "../../api/queryKeys";
import { updateCachedProject } from "../../services/cache/queryCache";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

/** A mutation whose `sendRequest(http, projectId, variables)` resolves to the changed project. */
function useProjectMutation(projectId, sendRequest) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (variables) => sendRequest(http, projectId, variables),
    onSuccess: (project) => updateCachedProject(queryClient, project),
  });
}

/** A mutation after which the user no longer has the project. It returns to Projects and shows `message`. */
function useProjectRemoval(projectId, sendRequest, message) {
  const { http, queryClient } = useUserServices();
  const router = useRouter();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => sendRequest(http, projectId),
    onSuccess() {
      router.dismissTo("/projects");
      showToast({ message });
      queryClient.setQueryData(PROJECT_LIST_KEY, (projects) => projects?.filter((item) => item.id !== projectId));
      queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
    },
  });
}

export const useUpdateProject = (projectId) => useProjectMutation(projectId, updateProject);
export const useTransferOwnership = (projectId) => useProjectMutation(projectId, transferOwnership);
export const useLeaveProject = ({ id, name }) => useProjectRemoval(id, leaveProject, `You left ${name}`);
export const useDeleteProject = ({ id, name }) => useProjectRemoval(id, deleteProject, `${name} was deleted`);
