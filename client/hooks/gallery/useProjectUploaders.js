import { useQuery } from "@tanstack/react-query";

import { listProjectUploaders } from "../../api/gallery";
import { getProjectKey } from "../../api/queryKeys";
import { usePendingUploadCount } from "../uploads/useUploadRecords";
import { useCurrentUser } from "../useCurrentUser";
import { useUserServices } from "../useSession";

/** The people who have photos in a project, pending ones included. The user comes first, and has `isCurrentUser`. */
export function useProjectUploaders(projectId) {
  const { http } = useUserServices();
  const user = useCurrentUser();
  const pendingCount = usePendingUploadCount(projectId);
  const query = useQuery({
    queryKey: getProjectKey(projectId, "uploaders"),
    queryFn: () => listProjectUploaders(http, projectId),
  });

  const uploaders = (query.data ?? []).filter(({ id }) => id !== user.id);
  if (pendingCount > 0 || query.data?.some(({ id }) => id === user.id))
    uploaders.unshift({ ...user, isCurrentUser: true });
  return { query, uploaders };
}
