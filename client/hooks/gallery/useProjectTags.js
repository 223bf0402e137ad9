import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { listProjectTags } from "../../api/gallery";
import { getProjectKey } from "../../api/queryKeys";
import { compareNewestFirst } from "../../utils/gallery/galleryItems";
import { deduplicateTags } from "../../utils/photos/tags";
import { useUploadRecords } from "../uploads/useUploadRecords";
import { useUserServices } from "../useSession";

/** The tags of a project's photos, most recently used first, including photos that are only on this phone. */
export function useProjectTags(projectId) {
  const { http } = useUserServices();
  const records = useUploadRecords(projectId);
  const query = useQuery({
    queryKey: getProjectKey(projectId, "tags"),
    queryFn: () => listProjectTags(http, projectId),
  });

  const tags = useMemo(() => {
    const pendingRecords = records.filter((record) => record.state !== "uploaded").sort(compareNewestFirst);
    return deduplicateTags([...pendingRecords.flatMap((record) => record.tags), ...(query.data ?? [])]);
  }, [query.data, records]);

  return { query, tags };
}
