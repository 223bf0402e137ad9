import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useUserServices } from "./useSession";
import { useUploadRecords } from "./useUploadRecords";
import { listProjectTags } from "../api/gallery";
import { getProjectKey } from "../api/queryKeys";
import { compareNewestFirst } from "../utils/galleryItems";
import { deduplicateTags } from "../utils/tags";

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
