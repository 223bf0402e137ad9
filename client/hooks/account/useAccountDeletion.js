import { useMutation, useQuery } from "@tanstack/react-query";

import { deleteAccount, getAccountDeletionPreview } from "../../api/deletion";
import { deleteProject } from "../../api/projects";
import { PROJECT_LIST_KEY } from "../../api/queryKeys";
import { useSession, useUserServices } from "../useSession";
import { useToast } from "../useToast";

// Every invalidation of the project list also refreshes the preview.
const PREVIEW_KEY = [...PROJECT_LIST_KEY, "accountDeletionPreview"];

export function useAccountDeletionPreview() {
  const { http } = useUserServices();
  return useQuery({
    queryKey: PREVIEW_KEY,
    queryFn: () => getAccountDeletionPreview(http),
    // An outdated list of what will be erased is never shown.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useDeleteSharedProject(project) {
  const { http, queryClient } = useUserServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => deleteProject(http, project.id),
    onSuccess() {
      showToast({ message: `${project.name} was deleted` });
      queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
    },
  });
}

/** Returns a function that takes an identity proof, deletes the account, and erases the user's data on this phone. */
export function useDeleteAccount() {
  const session = useSession();
  const { http } = useUserServices();
  return async (proof) => {
    await deleteAccount(http, proof);
    await session.handleAccountDeleted();
  };
}
